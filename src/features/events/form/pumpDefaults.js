import { formatDecimalInput } from '../../../domain/numbers';

export function findPump(pumps, pumpId) {
  return pumps.find((pump) => pump.id === pumpId) ?? null;
}

function findDefaultPump({ pumps, lastEvent }) {
  return pumps.length === 1 ? pumps[0] : findPump(pumps, lastEvent?.pumpId);
}

/**
 * Fills `pumpId` and `startMeterReading`, which are `null` until the user sets them. They are not initial values,
 * because pumps can be assigned while the form is open and the reading follows the pump.
 */
export function applyPumpDefaults(values, context) {
  const pump = values.pumpId === null ? findDefaultPump(context) : findPump(context.pumps, values.pumpId);
  const lastReadingText = formatDecimalInput(pump?.lastReading?.reading ?? null, context.decimalSeparator);
  return { ...values, pumpId: pump?.id ?? null, startMeterReading: values.startMeterReading ?? lastReadingText };
}
