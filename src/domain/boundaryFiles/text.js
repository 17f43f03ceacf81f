import { convertErrors } from './BoundaryFileError';

const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function decodeText(bytes) {
  return convertErrors('notUtf8', () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
}

/** Removes the characters that XML cannot hold, which include all that the server refuses. */
export function removeControlCharacters(text) {
  return text.replace(NON_XML_CHARACTERS, '');
}
