import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { estimateFiguresPerLine } from '../tableLayout';
import { FigureCard } from './FigureCard';

// Otherwise FlashList follows the first visible row to its new position after a sort.
const KEEP_SCROLL_OFFSET = { disabled: true };

// The padding of the list and of a card, on both sides.
const HORIZONTAL_PADDING = 4 * SPACE.lg;

/** A phone's whole scrolling page: `children`, then the total and the rows of `table`, if any, as cards. */
export function FigureCardList({ table, onPressRow, children }) {
  const { width, fontScale, bottomInset } = useLayout();
  const maxFiguresPerLine = useMemo(
    () => table && estimateFiguresPerLine(table, width - HORIZONTAL_PADDING, fontScale),
    [table, width, fontScale],
  );
  const cardProps = { columns: table?.columns, maxFiguresPerLine };
  return (
    <FlashList
      data={table?.rows ?? []}
      renderItem={({ item }) => <FigureCard row={item} onPress={onPressRow} {...cardProps} />}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{children}</View>
          {table && <FigureCard isTotal row={table.total} {...cardProps} />}
        </>
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ padding: SPACE.lg, paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
