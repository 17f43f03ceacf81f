// A photo is 'picked' until an event that refers to it is saved, 'pending' until the server answers, and then
// 'uploaded' or 'rejected'. The trigger in migrations/initialSchema/photoTable.js sets 'pending'.

export async function addPickedPhoto(transaction, photoId) {
  const pickedAt = new Date(transaction.context.getNowMs()).toISOString();
  await transaction.run("INSERT INTO photo (id, status, picked_at) VALUES (?, 'picked', ?)", [photoId, pickedAt]);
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

/** Returns `{ id, pickedAt }` for each photo with `status`, oldest first. */
export function listPhotos(reader, status) {
  return reader.getAll('SELECT id, picked_at AS pickedAt FROM photo WHERE status = ? ORDER BY picked_at', [status]);
}

export async function deletePhoto(transaction, photoId) {
  await transaction.run('DELETE FROM photo WHERE id = ?', [photoId]);
}
