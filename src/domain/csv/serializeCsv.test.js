import Papa from 'papaparse';
import { createFixedCell, serializeCsv } from './serializeCsv';

function readBackCell(cell, decimalSeparator = '.') {
  const csv = serializeCsv([[cell, 'next']], decimalSeparator);
  return Papa.parse(csv, { delimiter: decimalSeparator === ',' ? ';' : ',' }).data[0][0];
}

test.each(['=SUM(A1)', '+1+1', '-1+1', '-5 north', '@SUM(A1)', '\t=1', '=1\n+2', '-1\n=2'])(
  'the formula %j gets an apostrophe',
  (text) => {
    expect(readBackCell(text)).toBe(`'${text}`);
  },
);

test.each([
  ['.', '-22.50'],
  [',', '-22,50'],
])('a negative number stays a number with the decimal separator %j', (decimalSeparator, expectedText) => {
  expect(readBackCell(createFixedCell(-22.5, 2), decimalSeparator)).toBe(expectedText);
});

test('a full stop in text is not replaced by a decimal comma', () => {
  expect(readBackCell('Block 1.5', ',')).toBe('Block 1.5');
});

test('a line break stays inside its cell', () => {
  expect(readBackCell('Leak\nat the riser')).toBe('Leak\nat the riser');
});

test.each([
  [1.005, '1.01'],
  [-0.001, '0.00'],
  [null, ''],
])('createFixedCell writes %p to 2 decimals as %j', (value, expectedText) => {
  expect(readBackCell(createFixedCell(value, 2))).toBe(expectedText);
});
