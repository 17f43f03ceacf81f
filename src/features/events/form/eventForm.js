// Converts between an event and Event Editor's values. `context` is the object that useRecordingContext returns.
import { calculateEventTotals } from '../../../domain/eventTotals';
import { toMajorUnits, toMinorUnits } from '../../../domain/money';
import { normalizeName } from '../../../domain/names';
import { formatDecimalInput, parseNumberField } from '../../../domain/numbers';
import { collectErrors } from '../../../domain/validation/collectErrors';
import { validateDuration, validateEvent } from '../../../domain/validation/event';
import { buildMeterValues, parseMeterValues, selectMeterErrors } from './eventMeter';
import { resolveRates } from './eventRates';
import { buildTimeValues, resolveTimes, selectTimeErrors } from './eventTimes';
import { applyPumpDefaults, findPump } from './pumpDefaults';
import { canBecomeRun } from './saveConfirmations';

// The values that an ActiveRun has no field for.
const RUN_DRAFT_FIELDS = ['meterMode', 'volumeM3', 'endMeterReading', 'photoId', 'cost', 'crop', 'notes'];

export function buildEventValues(context) {
  const { event, run, runDraft, zone, farm, deviceUserName, decimalSeparator } = context;
  const hasManualCost = event?.costSource === 'manual' && event.cost !== null;
  return {
    pumpId: (event ?? run)?.pumpId ?? null,
    usesCurrentRates: false,
    ...buildTimeValues(context),
    ...buildMeterValues(context),
    cost: hasManualCost ? formatDecimalInput(toMajorUnits(event.cost, farm.currency), decimalSeparator) : '',
    crop: (event ?? zone).crop ?? '',
    notes: event?.notes ?? '',
    recordedBy: (event ? event.recordedBy : deviceUserName || run?.recordedBy) ?? '',
    photoId: event?.photoId ?? null,
    ...runDraft,
  };
}

/** Returns what the user entered and a run cannot hold, or `null`. buildEventValues restores it when the run stops. */
export function buildRunDraft(values, context) {
  const initialValues = buildEventValues(context);
  const editedFields = RUN_DRAFT_FIELDS.filter((field) => values[field] !== initialValues[field]);
  return editedFields.length > 0 ? Object.fromEntries(editedFields.map((field) => [field, values[field]])) : null;
}

// An override that is not a number makes its total NaN, which the validator reports. It never falls back to a rate.
function calculateTotals({ durationH, meterVolumeM3, manualCost, ...rates }) {
  const isVolumeInvalid = Number.isNaN(meterVolumeM3);
  const totals = calculateEventTotals({
    ...rates,
    manualCost,
    durationH: validateDuration(durationH) ? null : durationH,
    ...(isVolumeInvalid ? { flowRateM3h: null } : { meterVolumeM3 }),
  });
  return isVolumeInvalid ? { ...totals, volumeM3: NaN, volumeSource: 'meter' } : totals;
}

function parseFields(formValues, context) {
  const { id, zone, farm, pumps, decimalSeparator } = context;
  const values = applyPumpDefaults(formValues, context);
  const pump = findPump(pumps, values.pumpId);
  const times = resolveTimes(values, context);
  const { meterFactorM3, ...rates } = resolveRates(values, pump, context);
  const { meterVolumeM3, ...readings } = parseMeterValues(values, { pump, meterFactorM3, decimalSeparator });
  const manualCost = parseNumberField(values.cost, decimalSeparator, (amount) => toMinorUnits(amount, farm.currency));
  return {
    id,
    zoneId: zone.id,
    pumpId: values.pumpId,
    ...times,
    ...rates,
    ...readings,
    ...calculateTotals({ ...rates, durationH: times.durationH, meterVolumeM3, manualCost }),
    crop: normalizeName(values.crop) || null,
    notes: values.notes.trim(),
    recordedBy: normalizeName(values.recordedBy) || null,
    photoId: values.photoId,
  };
}

/**
 * Returns the event that `values` describe. While a stored event keeps its pump, a field that no edit affects keeps its
 * exact value.
 */
export function parseEventValues(values, context) {
  const fields = parseFields(values, context);
  if (fields.pumpId !== context.event?.pumpId) {
    return { ...context.event, ...fields };
  }
  const uneditedFields = parseFields(buildEventValues(context), context);
  const changedEntries = Object.entries(fields).filter(([name, value]) => value !== uneditedFields[name]);
  return { ...context.event, ...Object.fromEntries(changedEntries), zoneId: fields.zoneId };
}

/** Returns `{ field: { code, ...params } }`. An event that can become a run needs no valid end or end reading. */
export function validateEventValues(values, context) {
  const event = parseEventValues(values, context);
  const recordErrors = validateEvent(event, context);
  return collectErrors({
    ...recordErrors,
    ...selectTimeErrors(values, event, recordErrors),
    ...selectMeterErrors(applyPumpDefaults(values, context), event, recordErrors),
    ...(canBecomeRun(event, context) && { end: null, endMeterReading: null }),
  });
}
