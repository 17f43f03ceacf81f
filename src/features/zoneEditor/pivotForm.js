import { formatDecimalInput, parseDecimal } from '../../domain/numbers';
import { collectErrors } from '../../domain/validation/collectErrors';
import { MAX_RADIUS_M, MIN_RADIUS_M } from './pivotGeometry';

const FIELD_NAMES = ['radiusM', 'startBearing', 'endBearing'];

const mapFields = (getValue) => Object.fromEntries(FIELD_NAMES.map((name) => [name, getValue(name)]));

export const formatPivotForm = (pivot, decimalSeparator) =>
  mapFields((name) => formatDecimalInput(pivot[name], decimalSeparator));

export const parsePivotForm = (values, decimalSeparator) =>
  mapFields((name) => parseDecimal(values[name], decimalSeparator));

/** The bearings are either both empty, for a full circle, or both from 0 to 360. */
export function validatePivotForm(values, decimalSeparator) {
  const { radiusM, startBearing, endBearing } = parsePivotForm(values, decimalSeparator);
  const isRadiusValid = radiusM >= MIN_RADIUS_M && radiusM <= MAX_RADIUS_M;
  const hasBearings = `${values.startBearing}${values.endBearing}`.trim() !== '';
  const validateBearing = (bearing) => hasBearings && (bearing === null || bearing > 360) && { code: 'invalidBearing' };

  return collectErrors({
    radiusM: !isRadiusValid && { code: 'invalidRadius', min: MIN_RADIUS_M, max: MAX_RADIUS_M },
    startBearing: validateBearing(startBearing),
    endBearing: validateBearing(endBearing),
  });
}
