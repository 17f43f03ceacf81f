import { convertFlowFromM3h } from '../domain/flowUnits';
import { METER_UNITS_BY_FACTOR } from '../domain/meters';
import { getCurrencyExponent, toMajorUnits } from '../domain/money';
import { roundTo } from '../domain/numbers';

const MISSING_VALUE = '–';
const RATE_EXTRA_DECIMALS = 4;

// The no-break space keeps a figure and its unit on one line.
const appendUnit = (text, unit) => `${text}\u00a0${unit}`;

/** Returns the number and money formatters for a device locale and a farm currency. `null` formats as a dash. */
export function createNumberFormatters({ locale, currency, i18n }) {
  const exponent = getCurrencyExponent(currency);
  // Constructing an Intl.NumberFormat costs far more than calling one.
  const formatCache = new Map();

  function formatValue(value, style, minimumFractionDigits, maximumFractionDigits) {
    if (value === null) {
      return MISSING_VALUE;
    }
    const cacheKey = `${style} ${minimumFractionDigits} ${maximumFractionDigits}`;
    if (!formatCache.has(cacheKey)) {
      const options = { style, currency, minimumFractionDigits, maximumFractionDigits };
      formatCache.set(cacheKey, new Intl.NumberFormat(locale.languageTag, options));
    }
    // Hermes on iOS rounds a tie to even, which would differ from Android and from the CSV files.
    return formatCache.get(cacheKey).format(Number.isFinite(value) ? roundTo(value, maximumFractionDigits) : value);
  }

  function formatMinorUnits(minorUnits, style, maxDecimals = exponent) {
    return formatValue(minorUnits === null ? null : toMajorUnits(minorUnits, currency), style, exponent, maxDecimals);
  }

  const formatFixed = (value, decimals) => formatValue(value, 'decimal', decimals, decimals);
  const formatNumber = (value, maxDecimals = 0) => formatValue(value, 'decimal', 0, maxDecimals);
  const formatVolumeNumber = (volumeM3) => formatNumber(volumeM3, Math.abs(volumeM3) < 10 ? 3 : 1);

  return {
    decimalSeparator: locale.decimalSeparator,
    currencySymbol: formatValue(0, 'currency', 0, 0).replace(formatNumber(0), '').trim(),
    formatFixed,
    formatNumber,
    formatVolumeNumber,
    formatVolume: (volumeM3) => appendUnit(formatVolumeNumber(volumeM3), 'm³'),
    formatArea: (areaHa) => appendUnit(formatFixed(areaHa, 2), 'ha'),
    formatDepth: (depthMm) => appendUnit(formatFixed(depthMm, 1), 'mm'),
    formatFlowRate: ({ flowRateM3h, flowUnit }) =>
      appendUnit(formatNumber(convertFlowFromM3h(flowRateM3h, flowUnit), 3), i18n.t(`flowUnits.${flowUnit}`)),
    formatMeterUnit: (factorM3) => METER_UNITS_BY_FACTOR.get(factorM3) ?? `×${formatNumber(factorM3, 6)} m³`,
    formatMoney: (minorUnits) => formatMinorUnits(minorUnits, 'currency'),
    formatMoneyNumber: (minorUnits) => formatMinorUnits(minorUnits, 'decimal'),
    formatMoneyRate: (minorUnits) => formatMinorUnits(minorUnits, 'currency', exponent + RATE_EXTRA_DECIMALS),
  };
}
