import { buildPump } from '../../../test/builders';
import { buildPumpValues, changeFlowUnit, listChangedAssignments, NEW_PUMP, parsePumpValues } from './pumpForm';

const FORMAT = { currency: 'AUD', decimalSeparator: '.' };

function parseNewPump(typedValues, format = FORMAT) {
  return parsePumpValues({ ...buildPumpValues(NEW_PUMP, format), ...typedValues }, NEW_PUMP, format);
}

test.each([
  ['50', 'litersPerSecond', 180],
  ['3', 'megalitersPerDay', 125],
  ['1,250', 'cubicMetersPerHour', 1250],
  [' 12,5 ', 'cubicMetersPerHour', 12.5],
  ['50 L/s', 'cubicMetersPerHour', NaN],
])('parsePumpValues reads the flow rate "%s" in %s as %d m³/h', (flowRate, flowUnit, expected) => {
  expect(parseNewPump({ flowRate, flowUnit }).flowRateM3h).toBe(expected);
});

test.each([
  ['20', 'AUD', 2000],
  ['20', 'JPY', 20],
  ['1.255', 'KWD', 1255],
  ['0', 'AUD', 0],
  ['', 'AUD', null],
])('parsePumpValues reads the cost "%s" in %s as %p minor units', (costPerHour, currency, expected) => {
  expect(parseNewPump({ costPerHour }, { ...FORMAT, currency }).costPerHour).toBe(expected);
});

test("buildPumpValues uses the locale's decimal separator", () => {
  const pump = buildPump({ flowRateM3h: 1.125, costPerHour: 1450 });
  expect(buildPumpValues(pump, { ...FORMAT, decimalSeparator: ',' })).toMatchObject({
    flowRate: '1,125',
    costPerHour: '14,50',
  });
});

test('changeFlowUnit keeps a typed number', () => {
  const values = { ...buildPumpValues(NEW_PUMP, FORMAT), flowRate: '50' };
  expect(changeFlowUnit(values, 'litersPerSecond', NEW_PUMP, FORMAT).flowRate).toBe('50');
});

test('changeFlowUnit shows a stored flow rate in the new unit without changing it', () => {
  const pump = buildPump({ flowRateM3h: 100 });
  const values = changeFlowUnit(buildPumpValues(pump, FORMAT), 'litersPerSecond', pump, FORMAT);
  expect(values.flowRate).toBe('27.7778');
  expect(parsePumpValues(values, pump, FORMAT).flowRateM3h).toBe(100);
});

test('listChangedAssignments omits the zones that are in both lists', () => {
  expect(listChangedAssignments('pump', ['kept', 'removed'], ['kept', 'added'])).toEqual([
    { pumpId: 'pump', zoneId: 'added', isAssigned: true },
    { pumpId: 'pump', zoneId: 'removed', isAssigned: false },
  ]);
});
