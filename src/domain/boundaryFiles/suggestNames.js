import { findFreeName, getNameKey } from '../names';
import { validateOptionalName } from '../validation/text';

// Where two requests ask for one name, the earlier source keeps it.
const SOURCES_BY_PRIORITY = ['user', 'file', 'default'];

/**
 * Gives each request `{ id, name, source }` a valid name that no other request has and whose key is not in
 * `reservedKeys`. Returns a Map from id to `{ name, suggestionReason }`, where the reason is 'missing', 'duplicate',
 * 'tooLong', or null for a name that is kept.
 */
export function suggestNames(requests, reservedKeys) {
  const takenKeys = new Set(reservedKeys);
  const results = new Map();
  const assignName = ({ id, source }, name, reason) => {
    takenKeys.add(getNameKey(name));
    results.set(id, { name, suggestionReason: source === 'default' ? 'missing' : reason });
  };

  // Valid names are assigned first, so that a suggestion such as "North (2)" never takes a later request's name.
  for (const request of SOURCES_BY_PRIORITY.flatMap((source) => requests.filter((item) => item.source === source))) {
    if (!takenKeys.has(getNameKey(request.name)) && !validateOptionalName(request.name)) {
      assignName(request, request.name, null);
    }
  }

  // Each search resumes where the last one for that key began, which keeps 2,000 equal names linear.
  const attemptCounts = new Map();
  for (const request of requests.filter(({ id }) => !results.has(id))) {
    const key = getNameKey(request.name);
    attemptCounts.set(key, (attemptCounts.get(key) ?? 0) + 1);
    const reason = validateOptionalName(request.name) ? 'tooLong' : 'duplicate';
    assignName(request, findFreeName(request.name, takenKeys, attemptCounts.get(key)), reason);
  }
  return results;
}
