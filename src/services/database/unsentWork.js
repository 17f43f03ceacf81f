// Each query returns a row while the database holds something that exists nowhere else.
const UNSENT_WORK_QUERIES = [
  'SELECT 1 FROM pending_change',
  'SELECT 1 FROM draft',
  "SELECT 1 FROM photo WHERE status = 'pending'",
  "SELECT 1 FROM photo WHERE status = 'rejected' AND id IN (SELECT photo_id FROM irrigation_event WHERE deleted = 0)",
];

export async function hasUnsentWork(reader) {
  return (await reader.getFirst(`${UNSENT_WORK_QUERIES.join(' UNION ALL ')} LIMIT 1`)) !== null;
}
