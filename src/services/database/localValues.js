// Drafts and preferences are JSON values that stay on the device. A missing key reads as null.

async function getValue(reader, table, key) {
  const row = await reader.getFirst(`SELECT value FROM ${table} WHERE key = ?`, [key]);
  return row && JSON.parse(row.value);
}

async function saveValue(transaction, table, key, value) {
  await transaction.run(`INSERT OR REPLACE INTO ${table} (key, value) VALUES (?, ?)`, [key, JSON.stringify(value)]);
  transaction.markChanged(table);
}

export function getDraft(reader, key) {
  return getValue(reader, 'draft', key);
}

export function saveDraft(transaction, key, value) {
  return saveValue(transaction, 'draft', key, value);
}

export async function deleteDraft(transaction, key) {
  await transaction.run('DELETE FROM draft WHERE key = ?', [key]);
  transaction.markChanged('draft');
}

export function getPreference(reader, key) {
  return getValue(reader, 'preference', key);
}

export function savePreference(transaction, key, value) {
  return saveValue(transaction, 'preference', key, value);
}
