import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { CheckRow } from '../../../components/common/CheckRow';
import { DateTimeField } from '../../../components/common/DateTimeField';
import { FieldError } from '../../../components/common/Field';
import { SPACE } from '../../../constants/metrics';
import { getLastInstant, RANGE_PRESETS, resolveRange, validateCustomRange } from '../../../domain/reports/ranges';
import { useFormatters } from '../../../hooks/useFormatters';
import { translateErrors } from '../../../i18n/translateErrors';

/** The preset ranges, then two date fields that start from the dates of `selection`. */
export function RangeOptions({ selection, calendar, onSelect }) {
  const { t } = useTranslation('reports');
  const { formatDateRange } = useFormatters();
  const [days, setDays] = useState(() => {
    const range = resolveRange(selection, calendar);
    return { firstDay: range.start, lastDay: getLastInstant(range) };
  });
  const { lastDay: error } = translateErrors(validateCustomRange(days, calendar.timeZone), t);

  return (
    <ScrollView style={styles.list}>
      {RANGE_PRESETS.map((preset) => (
        <CheckRow
          key={preset}
          hasDivider
          role="radio"
          label={t(`ranges.${preset}`)}
          description={formatDateRange(resolveRange({ preset }, calendar))}
          isChecked={selection.preset === preset}
          onPress={() => onSelect({ preset })}
        />
      ))}
      <View style={styles.custom}>
        <View style={styles.fields}>
          {['firstDay', 'lastDay'].map((field) => (
            <DateTimeField
              key={field}
              mode="date"
              label={t(`ranges.${field}`)}
              value={days[field]}
              onChange={(instant) => setDays({ ...days, [field]: instant })}
              style={styles.field}
            />
          ))}
        </View>
        {Boolean(error) && <FieldError message={error} />}
        <ActionButton
          label={t('ranges.applyCustom')}
          isDisabled={Boolean(error)}
          onPress={() => onSelect({ preset: 'custom', ...days })}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  custom: { marginTop: SPACE.lg, gap: SPACE.md },
  fields: { flexDirection: 'row', gap: SPACE.sm },
  field: { flex: 1 },
});
