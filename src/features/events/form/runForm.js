// Converts Start Run's values to a run. `context` is the object that useRecordingContext returns.
import { truncateToMinute } from '../../../domain/duration';
import { normalizeName } from '../../../domain/names';
import { parseNumberField } from '../../../domain/numbers';
import { validateActiveRun } from '../../../domain/validation/activeRun';
import { applyPumpDefaults } from './pumpDefaults';

export function buildRunValues({ deviceUserName }) {
  return { pumpId: null, start: null, startMeterReading: null, recordedBy: deviceUserName ?? '' };
}

/** A run starts now until the user sets its start. */
export function parseRunValues(values, context) {
  const { pumpId, start, startMeterReading, recordedBy } = applyPumpDefaults(values, context);
  return {
    id: context.id,
    zoneId: context.zone.id,
    pumpId,
    start: start ?? truncateToMinute(context.now),
    startMeterReading: parseNumberField(startMeterReading, context.decimalSeparator),
    recordedBy: normalizeName(recordedBy) || null,
  };
}

export function validateRunValues(values, context) {
  return validateActiveRun(parseRunValues(values, context), context);
}

export function convertEventToRun({ id, zoneId, pumpId, start, startMeterReading, recordedBy }) {
  return { id, zoneId, pumpId, start, startMeterReading, recordedBy };
}
