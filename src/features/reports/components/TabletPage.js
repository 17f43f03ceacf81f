import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';

/** Returns the width that a TabletPage gives its children. */
export function useTabletContentWidth() {
  const { width, insets } = useLayout();
  return width - insets.left - insets.right - 2 * SPACE.xxl;
}

/** A tablet's scrolling page: `filters` beside the export button, then `children`. */
export function TabletPage({ filters, exportAction, children }) {
  return (
    <ScrollContent isFullWidth contentStyle={styles.content}>
      <View style={styles.toolbar}>
        {filters}
        <ActionButton variant="outline" style={styles.exportButton} {...exportAction} />
      </View>
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.xxl },
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  exportButton: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.xl },
});
