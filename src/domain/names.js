import { MAX_NAME_LENGTH } from './limits';

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Returns `name` as it is stored: in Unicode NFC, trimmed, with runs of white space collapsed. */
export function normalizeName(name) {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns the key by which names are compared for uniqueness and crops are grouped. */
export function getNameKey(name) {
  return normalizeName(name).toLowerCase();
}

/** Orders names naturally: "Block 2" comes before "Block 10". */
export function compareNames(first, second) {
  return collator.compare(first, second);
}

export function sortByName(records) {
  return [...records].sort((first, second) => compareNames(first.name, second.name));
}

/** Returns `name`, or `name` with the first suffix " (n)" whose key is not in the set `takenKeys`, truncated to fit. */
export function findFreeName(name, takenKeys, firstNumber = 1) {
  const characters = [...normalizeName(name)];
  for (let number = firstNumber; ; number += 1) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const prefix = characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const candidate = prefix.trimEnd() + suffix;
    if (!takenKeys.has(getNameKey(candidate))) {
      return candidate;
    }
  }
}

/** Returns the form of `text` that searches compare: its name key without accents. */
export function getSearchKey(text) {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

export function listSearchTerms(query) {
  return getSearchKey(query).split(' ').filter(Boolean);
}

/** Tells whether `text` contains every word of `query`, in any order. */
export function matchesSearch(text, query) {
  const searchKey = getSearchKey(text);
  return listSearchTerms(query).every((term) => searchKey.includes(term));
}
