import { StyleSheet, View } from 'react-native';
import { SidePanel } from './SidePanel';

/** The tablet layout: a fixed-width `panel`, with `children` filling the rest. */
export function SplitView({ panel, children }) {
  return (
    <View style={styles.row}>
      <SidePanel>{panel}</SidePanel>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
