import { SIZE, SPACE } from '../../constants/metrics';

export const ROW_PADDING = 6;
export const CARD_FIGURE_GAP = SPACE.sm;

const MIN_NAME_WIDTH = 116;
const NAME_LINE_COUNT = 3;

// The widths of Inter's characters: a bold tabular digit and separator at 14 dp, and a bold and a regular letter at 12 dp.
const DIGIT_WIDTH = 9.2;
const SEPARATOR_WIDTH = 4.5;
const HEADING_LETTER_WIDTH = 6.6;
const CAPTION_LETTER_WIDTH = 6.2;

function estimateFigureWidth(text) {
  const separatorCount = text.split(/[.,\s]/).length - 1;
  return (text.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

/** Lists the width of the widest figure in each column. */
function listFigureWidths(columns, rows) {
  return columns.map((_, index) => {
    const texts = rows.flatMap(({ cells }) => [cells[index].text, cells[index].change ?? '']);
    return Math.max(...texts.map(estimateFigureWidth));
  });
}

/** Returns how many figures of `rows` fit across a card of `width`. The volume is in the card's header instead. */
export function estimateFiguresPerLine({ columns, rows }, width, fontScale) {
  const figureWidths = listFigureWidths(columns, rows);
  const textWidths = columns.map(({ id, heading }, index) =>
    id === 'volumeM3' ? 0 : Math.max(figureWidths[index], heading.length * CAPTION_LETTER_WIDTH),
  );
  return Math.max(1, Math.floor((width + CARD_FIGURE_GAP) / (Math.max(...textWidths) * fontScale + CARD_FIGURE_GAP)));
}

/**
 * Returns `{ nameWidth, columnWidths, minWidth }` for a table from tableText.js. A virtualized list cannot size a
 * column from rows that it has not rendered, so widths are estimated from the text.
 * Headings wrap only when `availableWidth` needs it.
 */
export function estimateTableLayout({ columns, rows, total }, availableWidth, fontScale) {
  const maxNameLength = Math.max(...rows.map((row) => row.name.length));
  const nameWidth = Math.max(MIN_NAME_WIDTH, (maxNameLength * DIGIT_WIDTH) / NAME_LINE_COUNT) * fontScale;
  const figureWidths = listFigureWidths(columns, [...rows, total]);

  function estimateLayout(splitHeading) {
    const columnWidths = columns.map(({ heading }, index) => {
      const lineWidths = splitHeading(heading).map((line) => line.length * HEADING_LETTER_WIDTH);
      const textWidth = Math.max(figureWidths[index], ...lineWidths) * fontScale;
      return Math.max(SIZE.touchTarget, Math.ceil(textWidth) + SPACE.md);
    });
    return {
      nameWidth,
      columnWidths,
      minWidth: columnWidths.reduce((sum, width) => sum + width, nameWidth + 2 * ROW_PADDING),
    };
  }

  const unwrappedLayout = estimateLayout((heading) => [heading]);
  return unwrappedLayout.minWidth <= availableWidth ? unwrappedLayout : estimateLayout((heading) => heading.split(' '));
}
