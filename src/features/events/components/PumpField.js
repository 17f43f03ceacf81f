import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { IconButton } from '../../../components/common/IconButton';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useFormatters } from '../../../hooks/useFormatters';
import { getSubmitError } from '../form/getSubmitError';
import { MissingPumpPrompt } from './MissingPumpPrompt';

/** Chooses one of `pumps`. `pumpId` is the user's choice or the default. */
export function PumpField({ form, pumpId, pumps, zoneId }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { formatFlowRate } = useFormatters();

  return (
    <Field label={t('pump.label')} error={getSubmitError(form, 'pumpId')}>
      {pumps.length === 0 ? (
        <MissingPumpPrompt zoneId={zoneId} />
      ) : (
        <View style={styles.row}>
          <ChipRow role="radiogroup" aria-label={t('pump.label')} style={styles.chips}>
            {pumps.map((pump) => (
              <Chip
                key={pump.id}
                role="radio"
                label={pump.id === pumpId ? `${pump.name} · ${formatFlowRate(pump)}` : pump.name}
                isSelected={pump.id === pumpId}
                onPress={() => form.setFieldValue('pumpId', pump.id)}
              />
            ))}
          </ChipRow>
          <IconButton
            icon="plus"
            label={t('pump.assign')}
            onPress={() => navigation.navigate('AssignPumps', { zoneId })}
            style={styles.assignButton}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  chips: { flexShrink: 1 },
  assignButton: { backgroundColor: PALETTE.canvas },
});
