import * as fc from 'fast-check';
import { convertFlowFromM3h, convertFlowToM3h, FLOW_UNITS } from './flowUnits';

test.each([
  [100, 'cubicMetersPerHour', 100],
  [50, 'litersPerSecond', 180],
  [12, 'megalitersPerDay', 500],
])('convertFlowToM3h converts %p %s to %p', (flowRate, flowUnit, expected) => {
  expect(convertFlowToM3h(flowRate, flowUnit)).toBe(expected);
});

test.each(FLOW_UNITS)('convertFlowFromM3h returns any rate that was entered in %s', (flowUnit) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), (thousandths) => {
      const flowRate = thousandths / 1000;
      expect(convertFlowFromM3h(convertFlowToM3h(flowRate, flowUnit), flowUnit)).toBe(flowRate);
    }),
  );
});
