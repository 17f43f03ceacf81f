import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/metrics';
import { useLayout } from '../../hooks/useLayout';

/** A scrolling column that clears the tab bar. It has a form's width unless `isFullWidth`. */
export function ScrollContent({ isFullWidth = false, contentStyle, ...scrollViewProps }) {
  const { bottomInset } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset },
        !isFullWidth && styles.narrow,
        contentStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md },
  narrow: { width: '100%', maxWidth: SIZE.maxFormWidth, alignSelf: 'center' },
});
