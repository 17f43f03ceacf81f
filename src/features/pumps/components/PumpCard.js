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
        <View style={styles.identity}>
          <AppText variant="bodyStrong">{pump.name}</AppText>
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
          {run && (
            <AppText variant="captionStrong" color="water">
              {runStatus}
            </AppText>
          )}
        </View>
        <View style={styles.usage}>
          <AppText variant="bodyStrong" color="water">
            {volume}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {hours}
          </AppText>
        </View>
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
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACE.sm },
  identity: { flexGrow: 1, flexBasis: '50%', gap: 2 },
  usage: { alignItems: 'flex-end', gap: 2 },
});
