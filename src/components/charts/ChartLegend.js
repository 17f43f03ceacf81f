import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from '../common/AppText';

/** The two series differ in lightness as well as in hue. */
export const SERIES_COLORS = [PALETTE.waterChart, PALETTE.comparisonChart];

/** Names each series of a PairedBarChart. */
export function ChartLegend({ labels }) {
  return (
    <View style={styles.legend}>
      {labels.map((label, index) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: SERIES_COLORS[index] }]} />
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: SPACE.md, height: SPACE.md, borderRadius: 3 },
});
