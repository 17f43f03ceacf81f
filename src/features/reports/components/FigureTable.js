import { useMemo } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { SIZE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { estimateTableLayout } from '../tableLayout';
import { FigureTableHeader } from './FigureTableHeader';
import { FigureTableRow } from './FigureTableRow';

const MIN_WHOLE_ROW_COUNT = 4;

// The list ends in half a row. After a whole one, the total below would seem to be the sum of the visible rows.
function getMaxRowsHeight(availableHeight) {
  const wholeRowCount = Math.max(MIN_WHOLE_ROW_COUNT, Math.floor(availableHeight / SIZE.touchTarget - 0.5));
  return (wholeRowCount + 0.5) * SIZE.touchTarget;
}

/**
 * Shows a `table` from tableText.js in `width`, scrolling sideways if it needs more. Its rows scroll between a fixed
 * header and total once they would leave the window less than `reservedHeight` for the rest of the page.
 * With `onSort` the headings are buttons, and with `onPressRow` the rows are.
 */
export function FigureTable({ table, width, reservedHeight, sort, onSort, onPressRow }) {
  const { fontScale, height, insets } = useLayout();
  const maxRowsHeight = getMaxRowsHeight(height - insets.top - reservedHeight);
  const layout = useMemo(() => estimateTableLayout(table, width, fontScale), [table, width, fontScale]);

  return (
    <ScrollView horizontal persistentScrollbar scrollEnabled={layout.minWidth > width} style={styles.fitted}>
      <View style={{ width: Math.max(width, layout.minWidth) }}>
        <FigureTableHeader table={table} layout={layout} sort={sort} onSort={onSort} />
        {/* The key returns the list to its first row after a new sort or grouping. */}
        <FlatList
          key={JSON.stringify([table.nameHeading, sort])}
          data={table.rows}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => (
            <FigureTableRow row={item} columns={table.columns} layout={layout} onPress={onPressRow} />
          )}
          nestedScrollEnabled
          persistentScrollbar
          initialNumToRender={12}
          windowSize={9}
          tabIndex={0}
          style={[styles.fitted, { maxHeight: maxRowsHeight }]}
        />
        <FigureTableRow isTotal row={table.total} columns={table.columns} layout={layout} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fitted: { flexGrow: 0 },
});
