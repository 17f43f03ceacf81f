const SESSION_KEY = 'rillbook.session';

/** @typedef {import('../api/schema').components['schemas']['Session']} Session */

/** @returns {Promise<Session | null>} */
export async function loadSession(secureStore) {
  const text = await secureStore.getItem(SESSION_KEY);
  return text ? JSON.parse(text) : null;
}

/** @param {Session} session */
export function saveSession(secureStore, session) {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStore) {
  return secureStore.deleteItem(SESSION_KEY);
}
