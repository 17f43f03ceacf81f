import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photos } from './photos';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const BYTES = Uint8Array.of(1, 2, 3);

describe('photos.pickPhoto', () => {
  test('resolves to null on cancellation', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickPhoto()).toBeNull();
  });

  test('passes the options with which both systems convert HEIC', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await photos.pickPhoto();
    const [options] = launchImageLibraryAsync.mock.lastCall;
    expect(options.preferredAssetRepresentationMode).toBe('compatible');
    expect(options.quality).toBeLessThan(1);
  });

  test('reports the size of the converted file instead of the original', async () => {
    const file = new File(Paths.cache, 'converted.jpeg');
    file.create();
    await file.write(BYTES);
    const asset = { uri: file.uri, width: 40, height: 30, fileSize: 20_000_000 };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await photos.pickPhoto()).toMatchObject({ width: 40, height: 30, byteCount: BYTES.length });
  });
});

describe('photos.openStore', () => {
  const store = photos.openStore('farm-a');

  beforeEach(() => store.writeFile('photo', BYTES));

  test('reads the bytes that were written', async () => {
    expect(await store.readFile('photo')).toEqual(BYTES);
  });

  test('keeps the file in the document directory', async () => {
    expect(await store.getFileUri('photo')).toBe(new File(Paths.document, 'photos/farm-a/photo.jpg').uri);
  });

  test("does not expose another account's file", async () => {
    expect(await photos.openStore('farm-b').readFile('photo')).toBeNull();
  });

  test('deletes one file', async () => {
    await store.deleteFile('photo');
    expect(await store.getFileUri('photo')).toBeNull();
  });

  test('deletes all files', async () => {
    await store.deleteAllFiles();
    expect(await store.getFileUri('photo')).toBeNull();
  });

  test('deleting the files of an account without any resolves', async () => {
    await expect(photos.openStore('farm-b').deleteAllFiles()).resolves.toBeUndefined();
  });
});
