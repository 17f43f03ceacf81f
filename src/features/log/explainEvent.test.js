import { buildEvent } from '../../../test/builders';
import { createFormatters } from '../../i18n/createFormatters';
import { createI18n } from '../../i18n/createI18n';
import { explainEvent } from './explainEvent';

const i18n = createI18n('en');
const formatters = createFormatters({ locale: { languageTag: 'en-US' }, currency: 'USD', timeZone: 'UTC', i18n });

function getExplanation(overrides) {
  return explainEvent({ ...buildEvent(overrides), areaHa: 10 }, { formatters, t: i18n.getFixedT('en', 'log') });
}

describe('explainEvent', () => {
  test.each([
    ['flow rate and duration', { durationH: 1.5 }, '100\u00a0m³/h × 1.5 h'],
    [
      'readings',
      { volumeSource: 'meter', startMeterReading: 120, endMeterReading: 148, meterFactorM3: 10 },
      '(148 − 120) × 10\u00a0m³',
    ],
    [
      'a rollover',
      { volumeSource: 'meter', startMeterReading: 99_900, endMeterReading: 180, meterFactorM3: 1 },
      '(180 + 100,000 − 99,900) × 1\u00a0m³',
    ],
    ['a typed volume', { volumeSource: 'meter' }, null],
    ['an event without a stored flow rate', { flowRateM3h: null }, null],
  ])('gives the volume formula for %s', (_, overrides, expectedFormula) => {
    expect(getExplanation(overrides).volume.formula).toBe(expectedFormula);
  });

  test.each([
    ['pump', {}, '$20.00/h × 3 h'],
    ['pump', { costPerHour: 0 }, '$0.00/h × 3 h'],
    ['default', { defaultCostPerM3: 4.5 }, '$0.045/m³ × 300 m³'],
    ['manual', {}, null],
  ])('gives the cost formula for the source %s with %j', (costSource, overrides, expectedFormula) => {
    expect(getExplanation({ costSource, ...overrides }).cost.formula).toBe(expectedFormula);
  });

  test('shows a missing cost as a dash with its reason', () => {
    expect(getExplanation({ cost: null }).cost).toMatchObject({
      result: '–',
      method: 'Neither the pump nor the farm had a rate',
    });
  });

  test('derives the depth from the volume and the area', () => {
    expect(getExplanation().depth).toMatchObject({ result: '3.0\u00a0mm', formula: '300 m³ ÷ 10.00\u00a0ha' });
  });
});
