import { calculateDepthMm } from '../../domain/depth';
import { getRolloverReading } from '../../domain/meters';
import { createFieldFormatter } from './fieldFormats';

const HOUR_DECIMALS = 4;

/**
 * Explains an event's volume, depth and cost, each as `{ label, result, method, formula }`. `formula` is `null` for
 * a typed value, and for an event that was stored without its rates.
 */
export function explainEvent(event, { formatters, t }) {
  const formatField = createFieldFormatter({ formatters, t });
  const formatEventField = (field) => formatField(field, event[field]);
  const formatProduct = (rateField, quantity) =>
    event[rateField] === null ? null : `${formatEventField(rateField)} × ${quantity}`;
  const hours = `${formatters.formatNumber(event.durationH, HOUR_DECIMALS)} h`;
  const volume = formatEventField('volumeM3');

  function explainReadings({ startMeterReading, endMeterReading, meterFactorM3 }) {
    const hasRolledOver = endMeterReading < startMeterReading;
    const rollover = hasRolledOver ? ` + ${formatters.formatNumber(getRolloverReading(startMeterReading))}` : '';
    const difference = `${formatEventField('endMeterReading')}${rollover} − ${formatEventField('startMeterReading')}`;
    return {
      method: t(hasRolledOver ? 'calculation.rollover' : 'calculation.readings'),
      formula: `(${difference}) × ${formatField('meterFactorM3', meterFactorM3)}`,
    };
  }

  function explainVolume() {
    if (event.volumeSource === 'calculated') {
      return { method: formatEventField('volumeSource'), formula: formatProduct('flowRateM3h', hours) };
    }
    const hasReadings = ![event.startMeterReading, event.endMeterReading, event.meterFactorM3].includes(null);
    return hasReadings ? explainReadings(event) : { method: t('calculation.typedVolume'), formula: null };
  }

  function explainCost() {
    const formulasBySource = {
      pump: formatProduct('costPerHour', hours),
      default: formatProduct('defaultCostPerM3', volume),
    };
    return {
      method: event.costSource === 'none' ? t('calculation.noRate') : formatEventField('costSource'),
      formula: formulasBySource[event.costSource] ?? null,
    };
  }

  return {
    volume: { label: t('fields.volumeM3'), result: volume, ...explainVolume() },
    depth: {
      label: t('fields.depth'),
      result: formatters.formatDepth(calculateDepthMm(event.volumeM3, event.areaHa)),
      method: t('calculation.depth'),
      formula: `${volume} ÷ ${formatters.formatArea(event.areaHa)}`,
    },
    cost: { label: t('fields.cost'), result: formatters.formatMoney(event.cost), ...explainCost() },
  };
}
