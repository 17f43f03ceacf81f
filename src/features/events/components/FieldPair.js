import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/metrics';

/** Lays two fields side by side in equal columns. */
export function FieldPair({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  column: { flex: 1 },
});
