import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePumps } from '../../pumps/hooks/usePumps';

/** One of the two events of a run that was stopped twice, with the button that keeps it. */
export function StopVersionCard({ heading, event, action }) {
  const { t } = useTranslation('sync');
  const { formatDayAndTime, formatDuration, formatMoney, formatNumber, formatVolume } = useFormatters();
  const { data: pumps = [] } = usePumps();
  const readings = [event.startMeterReading, event.endMeterReading].map((reading) => formatNumber(reading, 3));
  const lines = [
    [`${formatDayAndTime(event.start)} – ${formatDayAndTime(event.end)}`],
    [
      formatDuration(event.durationH),
      pumps.find(({ id }) => id === event.pumpId)?.name,
      event.crop,
      event.cost !== null && formatMoney(event.cost),
    ],
    [
      event.endMeterReading !== null && t('stopConflict.meter', { readings: readings.join(' – ') }),
      event.photoId && t('stopConflict.photo'),
    ],
    [event.recordedBy && t('stopConflict.recordedBy', { name: event.recordedBy })],
    [event.notes],
  ].map((parts) => parts.filter(Boolean).join(' · '));

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {heading}
        </AppText>
        <AppText variant="figure" color={event.deleted ? 'error' : 'water'} isNumeric>
          {event.deleted ? t('stopConflict.deleted') : formatVolume(event.volumeM3)}
        </AppText>
      </View>
      <AppText variant="detail" color="textMuted" style={styles.details}>
        {lines.filter(Boolean).join('\n')}
      </AppText>
      <ActionButton variant="outline" {...action} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  details: { marginBottom: SPACE.xs },
});
