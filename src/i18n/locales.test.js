import { en } from './locales/en';
import { es } from './locales/es';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]));
}

test('Spanish and English have the same keys', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

test('each Spanish message has the placeholders of its English message', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});
