import { downloadPhoto } from './photoRequests';

/** Returns the URI of a file that shows the photo. Another device's photo is downloaded once, and then kept. */
export async function loadPhotoUri({ api, photoStore }, photoId, { isThumbnail }) {
  const name = isThumbnail ? `${photoId}-thumbnail` : photoId;
  const storedUri = (await photoStore.getFileUri(name)) ?? (await photoStore.getFileUri(photoId));
  if (storedUri) {
    return storedUri;
  }
  await photoStore.writeFile(name, await downloadPhoto(api, photoId, { isThumbnail }));
  return photoStore.getFileUri(name);
}
