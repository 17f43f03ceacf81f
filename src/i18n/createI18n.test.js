import { createI18n } from './createI18n';

test("a count follows the device's region, not the language", () => {
  expect(createI18n('es', 'es-MX').t('log:eventCount', { count: 12_000 })).toMatch(/^12,000 /);
});
