import Big from 'big.js';
import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

// A spreadsheet evaluates a cell that starts with one of these characters. A negative number is exempt.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r\n]/;

/** Returns a cell that is written with exactly `decimals` places, rounded half up. `null` stays an empty cell. */
export function createFixedCell(value, decimals) {
  return value === null ? null : { digits: Big(value).round(decimals, Big.roundHalfUp).toFixed(decimals) };
}

function formatCell(cell, decimalMark) {
  if (cell === null || typeof cell === 'string') {
    return cell;
  }
  return (cell.digits ?? String(cell)).replace('.', decimalMark);
}

/**
 * Returns `rows` as the lines that a spreadsheet expects in a locale with `decimalSeparator`. A cell is text, a number,
 * the result of createFixedCell, or `null`.
 */
export function serializeCsvChunk(rows, decimalSeparator) {
  const [decimalMark, delimiter] = decimalSeparator === ',' ? [',', ';'] : ['.', ','];
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalMark)));
  return Papa.unparse(textRows, { delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN });
}

/** Joins results of serializeCsvChunk into the text of one file. */
export function joinCsvChunks(chunks) {
  return BYTE_ORDER_MARK + chunks.join(LINE_BREAK);
}

export function serializeCsv(rows, decimalSeparator) {
  return joinCsvChunks([serializeCsvChunk(rows, decimalSeparator)]);
}
