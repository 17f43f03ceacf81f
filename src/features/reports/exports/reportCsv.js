import { serializeCsv } from '../../../domain/csv/serializeCsv';
import { getRangeDates } from '../../../domain/reports/ranges';
import { COMPARED_COLUMNS } from '../../../domain/reports/report';
import { getColumnHeading } from '../columns';
import { getRowName } from '../tableText';
import { createFigureCell } from './csvCells';

function listCsvColumns(report, { t, farm }) {
  const getHeading = (id) => getColumnHeading(id, t, farm.currency);
  const ids = [...report.columns, 'uncostedEventCount'];
  const currentColumns = ids.map((id) => ({ id, heading: getHeading(id), getValue: (row) => row[id] }));
  if (!report.comparisonRange) {
    return currentColumns;
  }
  const [firstDate, lastDate] = getRangeDates(report.comparisonRange, farm.timeZone);
  // `field` is the part of a compared row that holds the value: "previous" or "change".
  const createColumn = (field, id) => ({
    id,
    heading: t(`csv.${field}`, { heading: getHeading(id), firstDate, lastDate }),
    getValue: (row) => row[field][id],
  });
  return [
    ...currentColumns,
    ...COMPARED_COLUMNS.filter((id) => ids.includes(id)).flatMap((id) => [
      createColumn('previous', id),
      createColumn('change', id),
    ]),
    createColumn('previous', 'uncostedEventCount'),
  ];
}

/** Returns the report's table as CSV: a header, the rows and a totals row. */
export function buildReportCsv(report, context) {
  const { t, formatters, farm } = context;
  const columns = listCsvColumns(report, context);
  const listCells = (row) => columns.map(({ id, getValue }) => createFigureCell(getValue(row), id, farm.currency));
  const rows = [
    [t(`groupings.${report.groupBy}`), ...columns.map((column) => column.heading)],
    ...report.rows.map((row) => [getRowName(report.groupBy, row, context), ...listCells(row)]),
    [t('total'), ...listCells(report.total)],
  ];
  return serializeCsv(rows, formatters.decimalSeparator);
}
