import { addPickedPhoto } from '../database/photoRepository';

/** Stores an image on the device and returns its new id. */
export async function storePickedPhoto({ database, photoStore }, bytes) {
  const photoId = database.context.randomUUID();
  // The row comes first, so that deleteUnusedPhotos knows of every file.
  await database.runTransaction((transaction) => addPickedPhoto(transaction, photoId));
  await photoStore.writeFile(photoId, bytes);
  return photoId;
}
