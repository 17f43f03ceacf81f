import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { TEXT_STYLES } from '../../constants/textStyles';
import { AppText } from '../common/AppText';
import { SERIES_COLORS } from './ChartLegend';

const AXIS_CHARACTER_WIDTH = 7.5;
const MAX_BAR_WIDTH = 48;
const LABEL_PADDING = 2;
const BAR_FRACTION = 0.68;

/** Returns the width that the value axis needs for `tickLabels`. */
export function getAxisWidth(tickLabels, fontScale) {
  return Math.max(...tickLabels.map((label) => label.length)) * AXIS_CHARACTER_WIDTH * fontScale + SPACE.sm;
}

/**
 * Draws `groups` (`{ key, label, values }`) in `slotCount` equal slots, with one bar for each of a group's one or two
 * values. `axis` is `{ maxValue, tickLabels, width }`. It is hidden from screen readers, which read the table instead.
 */
export function PairedBarChart({ groups, slotCount, axis, width, height }) {
  const plotWidth = width - axis.width;
  const slotWidth = plotWidth / slotCount;
  const seriesCount = groups[0].values.length;
  const barWidth = Math.min((slotWidth * BAR_FRACTION) / seriesCount, MAX_BAR_WIDTH);
  const gapWidth = slotWidth - barWidth * seriesCount;
  const bars = groups.flatMap(({ values }) =>
    values.map((value, index) => ({
      value,
      frontColor: SERIES_COLORS[index],
      spacing: index === seriesCount - 1 ? gapWidth : 0,
    })),
  );
  // The library pads two nested views by `initialSpacing`, so an empty bar makes the first gap instead.
  const spacer = { value: 0, barWidth: gapWidth / 2, spacing: 0, frontColor: 'transparent' };

  return (
    <View aria-hidden style={{ width, marginTop: SPACE.sm }}>
      <BarChart
        data={[spacer, ...bars]}
        width={plotWidth}
        height={height}
        barWidth={barWidth}
        barBorderTopLeftRadius={SPACE.xs}
        barBorderTopRightRadius={SPACE.xs}
        initialSpacing={0}
        endSpacing={0}
        maxValue={axis.maxValue}
        noOfSections={axis.tickLabels.length - 1}
        yAxisLabelTexts={axis.tickLabels}
        yAxisLabelWidth={axis.width}
        yAxisTextStyle={styles.tickLabel}
        yAxisLabelContainerStyle={styles.tick}
        yAxisThickness={0}
        xAxisColor={PALETTE.disabled}
        xAxisLabelsHeight={0}
        rulesColor={PALETTE.disabled}
        disablePress
        disableScroll
      />
      {/* The library centers a label under one bar, not under a pair. */}
      <View style={[styles.labels, { marginLeft: axis.width }]}>
        {groups.map(({ key, label }) => (
          <AppText
            key={key}
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={2}
            style={{ width: slotWidth, paddingHorizontal: slotWidth > MAX_BAR_WIDTH ? LABEL_PADDING : 0 }}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { justifyContent: 'flex-end' },
  tickLabel: { ...TEXT_STYLES.caption, paddingRight: 6, color: PALETTE.textMuted },
  labels: { flexDirection: 'row', minHeight: TEXT_STYLES.caption.lineHeight * 2, marginTop: SPACE.xs },
});
