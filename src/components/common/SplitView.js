import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/metrics';

/** The tablet layout: a fixed-width `panel`, with `children` filling the rest. */
export function SplitView({ panel, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.panel}>{panel}</View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  panel: { width: SIZE.sidePanel },
  content: { flex: 1 },
});
