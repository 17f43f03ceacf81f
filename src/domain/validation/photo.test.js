import { buildPickedPhoto } from '../../../test/fakes/fakePhotos';
import { MAX_PHOTO_BYTES } from '../limits';
import { validatePhoto } from './photo';

describe('validatePhoto', () => {
  test('accepts a photo at both limits', () => {
    expect(validatePhoto(buildPickedPhoto({ byteCount: MAX_PHOTO_BYTES, width: 10_000, height: 5000 }))).toBeNull();
  });

  test.each([
    [{ byteCount: MAX_PHOTO_BYTES + 1 }, { code: 'tooManyBytes', maxMegabytes: 10 }],
    [
      { width: 10_000, height: 5001 },
      { code: 'tooManyPixels', maxMegapixels: 50 },
    ],
    [{ mimeType: 'image/tiff' }, { code: 'unsupportedImage' }],
    [{ width: 0, height: 0 }, { code: 'unsupportedImage' }],
  ])('rejects %j', (overrides, expectedError) => {
    expect(validatePhoto(buildPickedPhoto(overrides))).toEqual(expectedError);
  });
});
