import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { AppText } from './AppText';
import { Surface } from './Surface';

export function StatTile({ value, label }) {
  return (
    <Surface accessible style={styles.tile}>
      <AppText variant="figure" align="center">
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </Surface>
  );
}

/** Lays StatTiles side by side, and wraps them when long figures need the room. */
export function StatRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '28%', padding: SPACE.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
