import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { FigureCard } from './FigureCard';

// Otherwise FlashList follows the first visible row to its new position after a sort.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A phone's whole scrolling page: `children`, then the total and the rows of `table`, if any, as cards. */
export function FigureCardList({ table, onPressRow, children }) {
  const { bottomInset } = useLayout();
  return (
    <FlashList
      data={table?.rows ?? []}
      renderItem={({ item }) => <FigureCard row={item} columns={table.columns} onPress={onPressRow} />}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{children}</View>
          {table && <FigureCard isTotal row={table.total} columns={table.columns} />}
        </>
      }
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ padding: SPACE.lg, paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
