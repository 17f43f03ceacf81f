import { createTimestampFormatter } from '../../../domain/csv/localTimestamps';
import { joinCsvChunks, serializeCsvChunk } from '../../../domain/csv/serializeCsv';
import { calculateDepthMm } from '../../../domain/depth';
import { roundTo } from '../../../domain/numbers';
import { listEventRowIds, listExportedEvents } from '../../../services/database/reportQueries';
import { getColumnHeading } from '../columns';
import { getRecordName } from '../tableText';
import { createFigureCell } from './csvCells';

const PAGE_SIZE = 1000;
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
    createColumn('zone', (event) => getRecordName({ name: event.zoneName, status: event.zoneStatus }, t)),
    createFigureColumn('areaHa'),
    createColumn('crop'),
    createColumn('pump', (event) => getRecordName({ name: event.pumpName, status: event.pumpStatus }, t)),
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

/**
 * Returns the events that match `filters` as CSV: a header, then one row for each. It awaits `onProgress(fraction)`
 * after each page of events, so that a caller on the UI thread can let the screen update.
 */
export async function buildEventCsv(reader, { filters, onProgress }, context) {
  const columns = listEventColumns(context);
  const { decimalSeparator } = context.formatters;
  // The rowids are read at once, so that a pull between two pages cannot repeat or skip an event.
  const rowIds = await listEventRowIds(reader, filters);
  const pageCount = Math.ceil(rowIds.length / PAGE_SIZE);
  const chunks = [serializeCsvChunk([columns.map((column) => column.heading)], decimalSeparator)];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const events = await listExportedEvents(reader, rowIds.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE));
    const rows = events.map((event) => columns.map((column) => column.getCell(event)));
    chunks.push(serializeCsvChunk(rows, decimalSeparator));
    await onProgress?.((pageIndex + 1) / pageCount);
  }
  return joinCsvChunks(chunks);
}
