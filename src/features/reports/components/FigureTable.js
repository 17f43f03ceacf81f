import { useMemo } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { FigureTableHeader } from './FigureTableHeader';
import { FigureTableRow } from './FigureTableRow';

const MIN_NAME_WIDTH = 128;
const MIN_ROWS_HEIGHT = 264;

// The widths of Inter's characters: a bold tabular digit and separator at 14 dp, and an average letter at 12 dp.
const DIGIT_WIDTH = 9.2;
const SEPARATOR_WIDTH = 4.5;
const HEADING_LETTER_WIDTH = 7.2;

function estimateFigureWidth(text) {
  const separatorCount = text.split(/[.,\s]/).length - 1;
  return (text.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

// A virtualized list cannot size a column from rows that it has not rendered, so widths are estimated from the text.
function estimateColumnWidths({ columns, rows, total }, fontScale) {
  return columns.map(({ heading }, index) => {
    const texts = [...rows, total].flatMap(({ cells }) => [cells[index].text, cells[index].change ?? '']);
    const headingWidths = heading.split(' ').map((word) => word.length * HEADING_LETTER_WIDTH);
    const textWidth = Math.max(...texts.map(estimateFigureWidth), ...headingWidths);
    return Math.max(SIZE.touchTarget, Math.ceil(textWidth * fontScale) + SPACE.md);
  });
}

/**
 * Shows a `table` from tableText.js in `width`, scrolling sideways if it needs more. Its rows scroll between a fixed
 * header and total once they would leave the window less than `reservedHeight` for the rest of the page.
 * With `onSort` the headings are buttons, and with `onPressRow` the rows are.
 */
export function FigureTable({ table, width, reservedHeight, sort, onSort, onPressRow }) {
  const { fontScale, height, insets } = useLayout();
  const maxRowsHeight = Math.max(MIN_ROWS_HEIGHT, height - insets.top - reservedHeight);
  const columnWidths = useMemo(() => estimateColumnWidths(table, fontScale), [table, fontScale]);
  const minWidth = columnWidths.reduce((sum, columnWidth) => sum + columnWidth, MIN_NAME_WIDTH * fontScale);

  return (
    <ScrollView horizontal persistentScrollbar scrollEnabled={minWidth > width} style={styles.fitted}>
      <View style={{ width: Math.max(width, minWidth) }}>
        <FigureTableHeader table={table} columnWidths={columnWidths} sort={sort} onSort={onSort} />
        <FlatList
          data={table.rows}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => (
            <FigureTableRow row={item} columns={table.columns} columnWidths={columnWidths} onPress={onPressRow} />
          )}
          nestedScrollEnabled
          persistentScrollbar
          initialNumToRender={16}
          tabIndex={0}
          style={[styles.fitted, { maxHeight: maxRowsHeight }]}
        />
        <FigureTableRow isTotal row={table.total} columns={table.columns} columnWidths={columnWidths} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fitted: { flexGrow: 0 },
});
