// Turns a report or a statement into the text that the table, the cards and the PDF show:
// `{ nameHeading, columns: [{ id, heading }], rows, total }`, where a row is `{ key, name, note, cells: [{ text, change }] }`.
import { isWholeMonth } from '../../domain/reports/periods';
import { COLUMNS, getColumnHeading } from './columns';

// One precision for all of a table's volumes keeps their digits aligned.
function getVolumeDecimals({ rows, columns }) {
  const volumeColumns = columns.filter((column) => COLUMNS[column].isVolume);
  const volumes = rows.flatMap((row) =>
    volumeColumns.flatMap((column) => [row[column] ?? 0, row.previous?.[column] ?? 0]),
  );
  const fractionalVolumes = volumes.filter((volume) => !Number.isInteger(volume));
  if (fractionalVolumes.length === 0) {
    return 0;
  }
  return fractionalVolumes.some((volume) => Math.abs(volume) < 10) ? 3 : 1;
}

/** Returns `{ text, change }` for one figure of a row. `change` is null unless the figure is compared. */
export function formatCell(row, column, formatValue) {
  const change = row.change?.[column] ?? null;
  const sign = ['−', '±', '+'][Math.sign(change) + 1];
  return { text: formatValue(row[column]), change: change === null ? null : sign + formatValue(Math.abs(change)) };
}

function formatTable(model, { nameHeading, getName, getNote }, { t, formatters }) {
  const volumeDecimals = getVolumeDecimals(model);

  function getValueFormatter(column) {
    const { isMoney, decimals = volumeDecimals } = COLUMNS[column];
    return isMoney ? formatters.formatMoneyNumber : (value) => formatters.formatFixed(value, decimals);
  }

  function formatRow(row, name) {
    const cells = model.columns.map((column) => formatCell(row, column, getValueFormatter(column)));
    return { key: row.key, name, note: getNote?.(row), cells };
  }

  return {
    nameHeading,
    columns: model.columns.map((id) => ({ id, heading: getColumnHeading(id, t, formatters.currencySymbol) })),
    rows: model.rows.map((row) => formatRow(row, getName(row))),
    total: formatRow(model.total, t('total')),
  };
}

export function getRecordName({ name, status }, t) {
  return status === 'archived' ? t('archivedName', { name }) : name;
}

// Part of a month is named by its dates, so that its figures are not taken for those of the whole month.
function formatPeriod(period, unit, { formatDate, formatDateRange, formatMonth, timeZone }) {
  if (unit === 'day') {
    return formatDate(period.start);
  }
  return unit === 'month' && isWholeMonth(period, timeZone) ? formatMonth(period.start) : formatDateRange(period);
}

export function getRowName(groupBy, row, { t, formatters }) {
  if (row.period) {
    return formatPeriod(row.period, groupBy, formatters);
  }
  return row.name === null ? t(`unnamed.${groupBy}`) : getRecordName(row, t);
}

/** Says how many events a row's cost omits, now and a year earlier. The text is empty when it omits none. */
export function getCostNote({ uncostedEventCount, previous }, t) {
  const notes = [
    uncostedEventCount > 0 && t('uncosted', { count: uncostedEventCount }),
    previous?.uncostedEventCount > 0 && t('uncostedEarlier', { count: previous.uncostedEventCount }),
  ];
  return notes.filter(Boolean).join(' · ');
}

export function formatReportTable(report, context) {
  const rowLabels = {
    nameHeading: context.t(`groupings.${report.groupBy}`),
    getName: (row) => getRowName(report.groupBy, row, context),
    getNote: (row) => getCostNote(row, context.t),
  };
  return formatTable(report, rowLabels, context);
}

export function formatStatementTable(statement, context) {
  const rowLabels = {
    nameHeading: context.t(`statement.units.${statement.unit}`),
    getName: ({ period }) => formatPeriod(period, statement.unit, context.formatters),
  };
  return formatTable(statement, rowLabels, context);
}
