// A photo is 'picked' until an event that refers to it is saved, 'pending' until the server answers, and then
// 'uploaded' or 'rejected'. The trigger in migrations/initialSchema/photoTable.js sets 'pending'.

export async function addPickedPhoto(transaction, photoId) {
  await transaction.run("INSERT INTO photo (id, status) VALUES (?, 'picked')", [photoId]);
}

/** Returns `null` for a photo that was picked on another device. */
export async function getPhotoStatus(reader, photoId) {
  const row = await reader.getFirst('SELECT status FROM photo WHERE id = ?', [photoId]);
  return row && row.status;
}

export async function setPhotoStatus(transaction, photoId, status) {
  await transaction.run('UPDATE photo SET status = ? WHERE id = ?', [status, photoId]);
  transaction.markChanged('photo');
}

/** Lists the photos with `status`, in the order in which they were picked. */
export async function listPhotoIds(reader, status) {
  const rows = await reader.getAll('SELECT id FROM photo WHERE status = ? ORDER BY rowid', [status]);
  return rows.map((row) => row.id);
}

/** Lists the picked photos that neither an event nor a draft refers to. */
export async function listUnusedPhotoIds(reader) {
  const rows = await reader.getAll(
    "SELECT id FROM photo WHERE status = 'picked' AND NOT EXISTS (SELECT 1 FROM draft WHERE value ->> 'photoId' = photo.id)",
  );
  return rows.map((row) => row.id);
}

export async function deletePhoto(transaction, photoId) {
  await transaction.run('DELETE FROM photo WHERE id = ?', [photoId]);
}
