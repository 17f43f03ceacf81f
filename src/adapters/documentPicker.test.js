import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

describe('with a picked file', () => {
  beforeAll(async () => {
    const copy = new File(Paths.cache, 'generated-name.kml');
    copy.create();
    await copy.write(BYTES);
    // Some Android document providers report no size.
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'Paddocks.kml' }] });
  });

  test('reports the original name', async () => {
    expect((await documentPicker.pickFile()).fileName).toBe('Paddocks.kml');
  });

  test('reports the size of the cached copy', async () => {
    expect((await documentPicker.pickFile()).size).toBe(BYTES.length);
  });

  test('reads its bytes', async () => {
    const { readBytes } = await documentPicker.pickFile();
    expect(await readBytes()).toEqual(BYTES);
  });
});

test('resolves to null on cancellation', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await documentPicker.pickFile()).toBeNull();
});

test('resolves to null while the picker is already open', async () => {
  getDocumentAsync.mockRejectedValueOnce({ code: 'ERR_PICKING_IN_PROGRESS' });
  expect(await documentPicker.pickFile()).toBeNull();
});

test('rejects with any other error', async () => {
  const error = { code: 'ERR_FAILED_TO_READ_DOCUMENT' };
  getDocumentAsync.mockRejectedValueOnce(error);
  await expect(documentPicker.pickFile()).rejects.toBe(error);
});
