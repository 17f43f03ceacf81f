// Totals are `{ eventCount, durationH, volumeM3, cost, uncostedEventCount }`. `cost` is null when no event has one.
import { roundTo } from '../numbers';

export const M3_PER_MEGALITER = 1000;

export const EMPTY_TOTALS = { eventCount: 0, durationH: 0, volumeM3: 0, cost: null, uncostedEventCount: 0 };

/** Removes the binary floating-point error from a sum or difference of stored volumes. */
export function roundVolume(volumeM3) {
  return roundTo(volumeM3, 3);
}

export function sumField(rows, field) {
  return rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);
}

export function sumTotals(rows) {
  return {
    eventCount: sumField(rows, 'eventCount'),
    durationH: sumField(rows, 'durationH'),
    volumeM3: roundVolume(sumField(rows, 'volumeM3')),
    cost: rows.every((row) => row.cost === null) ? null : sumField(rows, 'cost'),
    uncostedEventCount: sumField(rows, 'uncostedEventCount'),
  };
}
