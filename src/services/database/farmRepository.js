/** Returns whether any pump or event holds an amount in minor units. Deleted ones count, since they can be restored. */
export async function hasRecordedAmounts(reader) {
  const row = await reader.getFirst(`
    SELECT 1 FROM pump WHERE cost_per_hour IS NOT NULL
    UNION ALL
    SELECT 1 FROM irrigation_event WHERE cost IS NOT NULL
    LIMIT 1
  `);
  return row !== null;
}
