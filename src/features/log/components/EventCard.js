import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { calculateDepthMm } from '../../../domain/depth';
import { useFormatters } from '../../../hooks/useFormatters';
import { useEventMarks } from '../hooks/useEventMarks';

const HOURS_PER_DAY = 24;
const BORDER_WIDTH = 2;

/** One event of useEventPages. Its `title` is the event's day unless one is given. */
export function EventCard({ event, title, isSelected = false, onPress, style }) {
  const { t } = useTranslation('log');
  const { formatDay, formatTime, formatDuration, formatVolume, formatDepth, formatMoney } = useFormatters();
  const marks = useEventMarks(event);

  const heading = title ?? formatDay(event.start);
  // Two clock times cannot show a duration of a day or more.
  const times =
    event.durationH < HOURS_PER_DAY
      ? `${formatTime(event.start)} – ${formatTime(event.end)}`
      : t('card.startAndDuration', { time: formatTime(event.start), duration: formatDuration(event.durationH) });
  const description = [times, event.pumpName].filter(Boolean).join(' · ');
  const volume = formatVolume(event.volumeM3);
  const depth = formatDepth(calculateDepthMm(event.volumeM3, event.areaHa));
  const depthAndCost = event.cost === null ? depth : `${depth} · ${formatMoney(event.cost)}`;

  return (
    <Surface
      aria-label={[heading, volume, description, depthAndCost, ...marks.map(({ label }) => label)].join(', ')}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.shrinkingText}>
            {heading}
          </AppText>
          {marks.map(({ icon, color }) => (
            <Icon key={icon} name={icon} color={color} size={17} />
          ))}
        </View>
        <AppText variant="bodyStrong" color="water">
          {volume}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="detail" color="textMuted" style={styles.shrinkingText}>
          {description}
        </AppText>
        <AppText variant="detail" color="textMuted" style={styles.shrinkingText}>
          {depthAndCost}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: SPACE.lg - BORDER_WIDTH,
    paddingVertical: SPACE.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: PALETTE.card,
  },
  selected: { borderColor: PALETTE.green },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinkingText: { flexShrink: 1, minWidth: 0 },
});
