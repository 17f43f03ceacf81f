import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/palette';

/** `fraction` is clamped to the range 0 to 1. `tone` is green, water, warning or error. */
export function ProgressBar({ label, fraction, tone = 'water' }) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: PALETTE[`${tone}Tint`] }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: PALETTE[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4 },
});
