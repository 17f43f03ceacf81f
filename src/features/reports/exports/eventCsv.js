import { createTimestampFormatter } from '../../../domain/csv/localTimestamps';
import { serializeCsv } from '../../../domain/csv/serializeCsv';
import { calculateDepthMm } from '../../../domain/depth';
import { roundTo } from '../../../domain/numbers';
import { getColumnHeading } from '../columns';
import { createFigureCell } from './csvCells';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

// Enough to reproduce a calculated volume from the printed hours and flow rate.
const HOURS_DECIMALS = 4;

function listEventColumns({ t, farm }) {
  const formatTimestamp = createTimestampFormatter(farm.timeZone);
  const createColumn = (id, getCell = (event) => event[id]) => ({ heading: t(`csv.${id}`), getCell });
  const createFigureColumn = (id, getValue = (event) => event[id]) => ({
    heading: getColumnHeading(id, t, farm.currency),
    getCell: (event) => createFigureCell(getValue(event), id, farm.currency),
  });

  function createLabelColumn(id) {
    const labelsByValue = t(`csv.${id}Labels`, { returnObjects: true });
    return createColumn(id, (event) => labelsByValue[event[id]]);
  }

  return [
    createColumn('date', (event) => formatTimestamp(event.start).slice(0, DATE_LENGTH)),
    createColumn('start', (event) => formatTimestamp(event.start)),
    createColumn('end', (event) => formatTimestamp(event.end)),
    createColumn('hours', (event) => roundTo(event.durationH, HOURS_DECIMALS)),
    createColumn('zone', (event) => event.zoneName),
    createFigureColumn('areaHa'),
    createColumn('crop'),
    createColumn('pump', (event) => event.pumpName),
    createColumn('flowRateM3h'),
    createColumn('waterSource', (event) => event.waterSourceName),
    createColumn('licenseNumber'),
    createFigureColumn('volumeM3'),
    createLabelColumn('volumeSource'),
    createColumn('startMeterReading'),
    createColumn('endMeterReading'),
    createColumn('meterFactorM3'),
    createFigureColumn('depthMm', (event) => calculateDepthMm(event.volumeM3, event.areaHa)),
    createFigureColumn('cost'),
    createLabelColumn('costSource'),
    createColumn('recordedBy'),
    createColumn('notes'),
    createColumn('id'),
  ];
}

/** Returns the rows of listExportedEvents as CSV: a header, then one row for each event. */
export function buildEventCsv(events, context) {
  const columns = listEventColumns(context);
  const rows = events.map((event) => columns.map((column) => column.getCell(event)));
  return serializeCsv([columns.map((column) => column.heading), ...rows], context.formatters.decimalSeparator);
}
