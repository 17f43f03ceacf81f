import { serializeCsv } from '../../../domain/csv/serializeCsv';
import { getRangeDates } from '../../../domain/reports/ranges';
import { getColumnHeading } from '../columns';
import { listStatementNotes } from '../summaryText';
import { createFigureCell } from './csvCells';

function listSubjectRows({ waterSource, pump }, { t, farm }) {
  const valuesByField = {
    farm: farm.name,
    waterSource: waterSource?.name,
    licenseNumber: waterSource?.licenseNumber,
    pump: pump?.name,
  };
  return Object.entries(valuesByField)
    .filter(([, value]) => Boolean(value))
    .map(([field, value]) => [t(`csv.${field}`), value]);
}

/** Returns a statement as CSV: what it is for, its table and its notes, with an empty row between them. */
export function buildStatementCsv(statement, context) {
  const { t, formatters, farm } = context;
  const listCells = (row) => statement.columns.map((column) => createFigureCell(row[column], column));
  const rows = [
    [t('statement.title')],
    ...listSubjectRows(statement, context),
    [],
    [t('ranges.firstDay'), t('ranges.lastDay'), ...statement.columns.map((column) => getColumnHeading(column, t))],
    ...statement.rows.map((row) => [...getRangeDates(row.period, farm.timeZone), ...listCells(row)]),
    [t('total'), null, ...listCells(statement.total)],
    [],
    ...listStatementNotes(statement, context).map((note) => [note]),
  ];
  return serializeCsv(rows, formatters.decimalSeparator);
}
