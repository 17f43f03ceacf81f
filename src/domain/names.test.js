import { findFreeName, getNameKey, matchesSearch, sortByName } from './names';

describe('getNameKey', () => {
  test.each([
    [' north  block', 'North Block'],
    ['NORTH BLOCK', 'North Block'],
    ['North\u00a0Block\n', 'North Block'],
    ['ÉTANG', 'étang'],
    ['e\u0301tang', 'étang'],
  ])('gives %j the key of %j', (name, existingName) => {
    expect(getNameKey(name)).toBe(getNameKey(existingName));
  });

  test('distinguishes names that differ by an accent', () => {
    expect(getNameKey('Peña')).not.toBe(getNameKey('Pena'));
  });
});

test('sortByName orders numbers by value', () => {
  const sorted = sortByName([{ name: 'Block 10' }, { name: 'block 2' }]);
  expect(sorted.map(({ name }) => name)).toEqual(['block 2', 'Block 10']);
});

describe('findFreeName', () => {
  test('returns an unused name unchanged', () => {
    expect(findFreeName('Block 7', new Set())).toBe('Block 7');
  });

  test('appends the first unused suffix', () => {
    expect(findFreeName('Block 7', new Set(['block 7', 'block 7 (2)']))).toBe('Block 7 (3)');
  });

  test('truncates the name so that the suffix fits', () => {
    const name = 'a'.repeat(60);
    expect(findFreeName(name, new Set([name]))).toBe(`${'a'.repeat(56)} (2)`);
  });
});

test('matchesSearch ignores case and accents', () => {
  expect(matchesSearch('Peña Ōtaki', 'PENA ota')).toBe(true);
});

test('matchesSearch matches the words of a query in any order', () => {
  expect(matchesSearch('Australia/Brisbane', 'brisbane australia')).toBe(true);
});
