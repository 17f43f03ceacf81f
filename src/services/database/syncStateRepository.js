/** Returns the pull cursor and the device's time at the end of the last complete pull. Both start as `null`. */
export function getSyncState(reader) {
  return reader.getFirst('SELECT last_pulled_at AS lastPulledAt, last_synced_at AS lastSyncedAt FROM sync_state');
}

export async function saveLastPulledAt(transaction, lastPulledAt) {
  await transaction.run('UPDATE sync_state SET last_pulled_at = ?', [lastPulledAt]);
}

export async function saveLastSyncedAt(transaction, lastSyncedAt) {
  await transaction.run('UPDATE sync_state SET last_synced_at = ?', [lastSyncedAt]);
  transaction.markChanged('syncState');
}
