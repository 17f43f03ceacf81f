import { File, Paths } from 'expo-file-system';
import { SHARING_DIRECTORY_NAME, temporaryFiles } from './temporaryFiles';

function createCachedFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true });
  return file;
}

test.each(['DocumentPicker', 'ImagePicker', SHARING_DIRECTORY_NAME])('deletes a file in %s', async (directoryName) => {
  const file = createCachedFile(directoryName);
  await temporaryFiles.deleteAll();
  expect(file.exists).toBe(false);
});

test("keeps another library's cache", async () => {
  const file = createCachedFile('MapTiles');
  await temporaryFiles.deleteAll();
  expect(file.exists).toBe(true);
});
