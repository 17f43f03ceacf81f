import { createNumberFormatters } from './numberFormatters';

afterEach(() => jest.restoreAllMocks());

test('rounds a tie up when Intl.NumberFormat rounds it to even, as on iOS', () => {
  const { NumberFormat } = Intl;
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (languageTag, options) => new NumberFormat(languageTag, { ...options, roundingMode: 'halfEven' }),
    );
  const { formatDepth } = createNumberFormatters({ locale: { languageTag: 'en-US' }, currency: 'USD' });
  expect(formatDepth(12.25)).toBe('12.3\u00a0mm');
});
