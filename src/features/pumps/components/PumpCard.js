import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useFormatters } from '../../../hooks/useFormatters';
import { describePump } from '../describePump';

const BORDER_WIDTH = 2;

/** `totals` are the pump's for this season, and `run` is its ActiveRun, if it has one. */
export function PumpCard({ pump, totals, run, isSelected, onPress }) {
  const { t } = useTranslation('pumps');
  const formatters = useFormatters();
  const description = describePump(pump, formatters);
  const volume = formatters.formatVolume(totals.volumeM3);
  const hours = t('time.hours', { hours: formatters.formatNumber(totals.durationH, 1) });
  const runStatus = run && t('list.running', { zoneName: run.zoneName });

  return (
    <Surface
      aria-label={[pump.name, description, runStatus, t('list.seasonUse', { volume, hours })]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <IconTile name={pump.status === 'active' ? 'water-pump' : 'archive-outline'} tone={run ? 'water' : 'green'} />
      <View style={styles.body}>
        <View style={styles.row}>
          <AppText variant="bodyStrong" style={styles.text}>
            {pump.name}
          </AppText>
          <AppText variant="bodyStrong" color="water">
            {volume}
          </AppText>
        </View>
        <View style={styles.row}>
          <AppText variant="detail" color="textMuted" style={styles.text}>
            {description}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {hours}
          </AppText>
        </View>
        {run && (
          <AppText variant="captionStrong" color="water">
            {runStatus}
          </AppText>
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md - BORDER_WIDTH,
    paddingRight: SPACE.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: PALETTE.card,
  },
  selected: { borderColor: PALETTE.green },
  body: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  text: { flexShrink: 1 },
});
