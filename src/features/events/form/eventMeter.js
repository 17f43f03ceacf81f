import { calculateMeterVolumeM3 } from '../../../domain/meters';
import { formatDecimalInput, parseNumberField } from '../../../domain/numbers';
import { validateQuantity } from '../../../domain/validation/quantity';

export const METER_MODES = ['volume', 'readings'];

const NO_READINGS = { startMeterReading: null, endMeterReading: null, meterFactorM3: null };

function buildStoredMeterValues(event, decimalSeparator) {
  const isMetered = event.volumeSource === 'meter';
  const hasReadings = isMetered && event.startMeterReading !== null && event.endMeterReading !== null;
  return {
    meterMode: hasReadings ? 'readings' : 'volume',
    volumeM3: isMetered && !hasReadings ? formatDecimalInput(event.volumeM3, decimalSeparator) : '',
    startMeterReading: hasReadings ? formatDecimalInput(event.startMeterReading, decimalSeparator) : '',
    endMeterReading: hasReadings ? formatDecimalInput(event.endMeterReading, decimalSeparator) : '',
  };
}

export function buildMeterValues({ event, run, decimalSeparator }) {
  if (event) {
    return buildStoredMeterValues(event, decimalSeparator);
  }
  const hasStartReading = run !== null && run.startMeterReading !== null;
  return {
    meterMode: null,
    volumeM3: '',
    startMeterReading: hasStartReading ? formatDecimalInput(run.startMeterReading, decimalSeparator) : null,
    endMeterReading: '',
  };
}

/** Until the user chooses or types, a pump with a known reading is metered by readings. */
export function getMeterMode({ meterMode, startMeterReading }) {
  return meterMode ?? (startMeterReading === '' ? 'volume' : 'readings');
}

/** Returns the three reading fields and `meterVolumeM3`: `null` without meter input, NaN while it is incomplete. */
export function parseMeterValues(values, { pump, meterFactorM3, decimalSeparator }) {
  if (getMeterMode(values) === 'volume') {
    return { ...NO_READINGS, meterVolumeM3: parseNumberField(values.volumeM3, decimalSeparator) };
  }
  const startMeterReading = parseNumberField(values.startMeterReading, decimalSeparator);
  const endMeterReading = parseNumberField(values.endMeterReading, decimalSeparator);
  const isStartNew = startMeterReading !== null && startMeterReading !== pump?.lastReading?.reading;
  if (!isStartNew && endMeterReading === null) {
    return { ...NO_READINGS, meterVolumeM3: null };
  }
  const readings = { startMeterReading, endMeterReading, meterFactorM3 };
  const isComplete = !validateQuantity(startMeterReading) && !validateQuantity(endMeterReading);
  return { ...readings, meterVolumeM3: isComplete ? calculateMeterVolumeM3(readings) : NaN };
}

function selectReadingErrors({ startMeterReading, endMeterReading }, recordErrors) {
  const startError = startMeterReading === null ? { code: 'startReadingRequired' } : recordErrors.startMeterReading;
  const endError = endMeterReading === null ? { code: 'endReadingRequired' } : recordErrors.endMeterReading;
  if (startError || endError) {
    return { startMeterReading: startError, endMeterReading: endError };
  }
  const isVolumeZero = recordErrors.volumeM3?.code === 'volumeNotPositive';
  return { endMeterReading: isVolumeZero ? { code: 'readingsEqual' } : recordErrors.volumeM3 };
}

/** Moves the volume error of `recordErrors` to the field that the volume came from. */
export function selectMeterErrors(values, event, recordErrors) {
  if (event.volumeSource === 'calculated') {
    return { volumeM3: null };
  }
  return getMeterMode(values) === 'readings' ? { volumeM3: null, ...selectReadingErrors(event, recordErrors) } : {};
}
