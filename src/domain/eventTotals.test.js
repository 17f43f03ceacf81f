import * as fc from 'fast-check';
import { calculateEventTotals } from './eventTotals';

const INPUTS = {
  durationH: 3,
  flowRateM3h: 100,
  costPerHour: null,
  defaultCostPerM3: null,
  meterVolumeM3: null,
  manualCost: null,
};

const calculateTotals = (overrides) => calculateEventTotals({ ...INPUTS, ...overrides });

describe('volume', () => {
  test('is flow × duration', () => {
    expect(calculateTotals()).toMatchObject({ volumeM3: 300, volumeSource: 'calculated' });
  });

  test('is the meter volume when there is one', () => {
    expect(calculateTotals({ meterVolumeM3: 280 })).toMatchObject({ volumeM3: 280, volumeSource: 'meter' });
  });

  test('is rounded to 3 decimals', () => {
    expect(calculateTotals({ durationH: 40 / 60 }).volumeM3).toBe(66.667);
  });

  test('is null without a duration', () => {
    expect(calculateTotals({ durationH: null }).volumeM3).toBeNull();
  });
});

describe('cost', () => {
  test.each([
    ['manual', { manualCost: 999, costPerHour: 2000, defaultCostPerM3: 4.5 }, 999],
    ['pump', { costPerHour: 2000, defaultCostPerM3: 4.5 }, 6000],
    ['default', { defaultCostPerM3: 4.5 }, 1350],
    ['none', {}, null],
  ])('has the source "%s" when no earlier source has a value', (costSource, overrides, cost) => {
    expect(calculateTotals(overrides)).toMatchObject({ cost, costSource });
  });

  test.each([
    ['manual', { manualCost: 0, costPerHour: 2000 }],
    ['pump', { costPerHour: 0, defaultCostPerM3: 4.5 }],
    ['default', { defaultCostPerM3: 0 }],
  ])('takes 0 as a value of the source "%s"', (costSource, overrides) => {
    expect(calculateTotals(overrides)).toMatchObject({ cost: 0, costSource });
  });

  test('applies the default rate to the meter volume', () => {
    expect(calculateTotals({ defaultCostPerM3: 4.5, meterVolumeM3: 280 }).cost).toBe(1260);
  });

  test('rounds half up in decimal arithmetic', () => {
    expect(calculateTotals({ costPerHour: 100, durationH: 1.005 }).cost).toBe(101);
  });

  test('equals integer arithmetic for any rate and any whole number of minutes', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), fc.integer({ min: 1, max: 240 * 60 }), (costPerHour, minutes) => {
        const expectedCost = Math.floor((costPerHour * minutes + 30) / 60);
        expect(calculateTotals({ costPerHour, durationH: minutes / 60 }).cost).toBe(expectedCost);
      }),
      { numRuns: 2000 },
    );
  });
});
