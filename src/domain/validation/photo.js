import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../limits';

const SUPPORTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Returns `{ code, ...params }` when the server would refuse the image, or else `null`. */
export function validatePhoto({ mimeType, byteCount, width, height }) {
  if (!SUPPORTED_MIME_TYPES.includes(mimeType) || !(width > 0 && height > 0)) {
    return { code: 'unsupportedImage' };
  }
  if (byteCount > MAX_PHOTO_BYTES) {
    return { code: 'tooManyBytes', maxMegabytes: MAX_PHOTO_BYTES / 1024 ** 2 };
  }
  return width * height > MAX_PHOTO_PIXELS ? { code: 'tooManyPixels', maxMegapixels: MAX_PHOTO_PIXELS / 1e6 } : null;
}
