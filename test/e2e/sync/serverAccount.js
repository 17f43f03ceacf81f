import { createApiClient } from '../../../src/services/api/createApiClient';
import { createAuthenticatedClient } from '../../../src/services/api/createAuthenticatedClient';
import { TABLE_NAMES } from '../../../src/services/database/tables';
import { buildCredentials } from '../support/fixtures';

const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

/** Signs up on the real server at `apiUrl`, and reads the account's data there without the sync engine. */
export async function createServerAccount(apiUrl) {
  const client = createApiClient({ apiUrl, fetch });
  const session = await client.sendRequest('POST', '/auth/signup', { body: buildCredentials() });
  const api = createAuthenticatedClient({ client, session });
  const getJson = (path, query) => api.sendRequest('GET', path, { params: { query } });

  async function readAllRecords() {
    const pages = [];
    do {
      pages.push(await getJson('/sync/pull', { since: pages.at(-1)?.pulledAt }));
    } while (pages.at(-1).hasMore);
    return Object.fromEntries(
      TABLE_NAMES.map((table) => [table, pages.flatMap(({ changes }) => changes[table]).sort(compareIds)]),
    );
  }

  return {
    session,
    readAllRecords,
    listRevisions: async (table, id) => (await getJson('/sync/revisions', { table, id })).revisions,
  };
}
