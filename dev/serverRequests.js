import { randomUUID } from 'node:crypto';
import { TABLES } from '../src/services/database/tables';
import { API_URL } from './addresses';

const BATCH_SIZE = 500;

async function postJson(path, body, accessToken) {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} returned status ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export function signUp(credentials) {
  return postJson('/auth/signup', credentials);
}

/** Pushes `records`, keyed by table, into the session's farm. Throws when the server refuses one. */
export async function pushRecords({ accessToken, farmId }, records) {
  const changes = Object.keys(TABLES).flatMap((table) =>
    (records[table] ?? []).map((fields) => {
      const record = table === 'farm' ? { ...fields, id: farmId } : { ...fields, farmId };
      return {
        changeId: randomUUID(),
        table,
        id: record.id,
        op: record.deleted ? 'delete' : 'upsert',
        record,
        changedBy: record.recordedBy ?? undefined,
      };
    }),
  );
  for (let offset = 0; offset < changes.length; offset += BATCH_SIZE) {
    const { results } = await postJson(
      '/sync/push',
      { changes: changes.slice(offset, offset + BATCH_SIZE) },
      accessToken,
    );
    const refusal = results.find(({ status }) => status !== 200);
    if (refusal) {
      throw new Error(`The server refused a record: ${JSON.stringify(refusal.errors)}`);
    }
  }
}
