import { deletePhoto, listUnusedPhotoIds } from '../database/photoRepository';

/** Deletes the photos that were picked but never saved with an event. Call it only while no editor is open. */
export async function deleteUnusedPhotos(database, photoStore) {
  for (const photoId of await listUnusedPhotoIds(database)) {
    await photoStore.deleteFile(photoId);
    await database.runTransaction((transaction) => deletePhoto(transaction, photoId));
  }
}
