import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useFieldFormatter } from '../hooks/useFieldFormatter';

const FIELDS = [
  'start',
  'end',
  'pumpId',
  'waterSourceId',
  'startMeterReading',
  'endMeterReading',
  'crop',
  'recordedBy',
  'notes',
];

/** Lists the event's fields that have a value. */
export function EventFields({ event }) {
  const { t } = useTranslation('log');
  const formatField = useFieldFormatter([event]);
  const presentFields = FIELDS.filter((field) => event[field] !== null && event[field] !== '');

  return (
    <Surface style={styles.card}>
      {presentFields.map((field, index) => (
        <View accessible key={field} style={[styles.row, index > 0 && styles.divider]}>
          <AppText color="textMuted">{t(`fields.${field}`)}</AppText>
          <AppText style={styles.value}>{formatField(field, event[field])}</AppText>
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  divider: { borderTopWidth: 1, borderTopColor: PALETTE.divider },
  value: { maxWidth: '100%' },
});
