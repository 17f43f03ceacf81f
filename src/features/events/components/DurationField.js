import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { InputBox } from '../../../components/common/InputBox';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { formatDurationInput } from '../../../domain/duration';
import { useFormatters } from '../../../hooks/useFormatters';
import { changeDuration } from '../form/eventTimes';

const WHOLE_HOURS = /^\d+$/;

/** The decimal keypad has no colon, so the field shows its own key for it after whole hours. */
export function DurationField({ form, usualDurationsH }) {
  const { t } = useTranslation('events');
  const { decimalSeparator } = useFormatters();
  const inputRef = useRef(null);
  // Not cleared on blur, because pressing the colon key can blur the input.
  const [isTyping, setIsTyping] = useState(false);
  const { value: text, error, touched } = form.getFieldMeta('durationH');
  const visibleError = form.submitCount > 0 || (touched && text !== '') ? error : undefined;

  const setText = (newText) => form.setValues(changeDuration(form.values, newText));

  function startTyping() {
    setIsTyping(true);
    form.setFieldTouched('durationH', false, false);
  }

  function selectUsualDuration(hours) {
    Keyboard.dismiss();
    setIsTyping(false);
    setText(hours);
  }

  function appendColon() {
    setText(`${text}:`);
    inputRef.current.focus();
  }

  const colonKey = isTyping && WHOLE_HOURS.test(text) && (
    <Touchable aria-label={t('times.addMinutes')} onPress={appendColon} style={styles.colonKey}>
      <AppText variant="label" color="green">
        {t('times.minutesKey')}
      </AppText>
    </Touchable>
  );

  return (
    <Field label={t('times.duration')} error={visibleError}>
      <View style={styles.row}>
        <InputBox
          ref={inputRef}
          aria-label={t('times.duration')}
          inputMode="decimal"
          unit="h"
          value={text}
          isInvalid={Boolean(visibleError)}
          trailing={colonKey}
          onChangeText={setText}
          onFocus={startTyping}
          onBlur={() => form.setFieldTouched('durationH', true, false)}
          style={styles.input}
        />
        <ChipRow style={styles.suggestions}>
          {usualDurationsH
            .map((durationH) => formatDurationInput(durationH, decimalSeparator))
            .map((hours) => (
              <Chip
                key={hours}
                label={t('time.hours', { hours })}
                isSelected={hours === text}
                onPress={() => selectUsualDuration(hours)}
              />
            ))}
        </ChipRow>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  input: { flexGrow: 1, flexBasis: 132 },
  suggestions: { flexShrink: 1 },
  colonKey: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - 2,
    backgroundColor: PALETTE.greenTint,
  },
});
