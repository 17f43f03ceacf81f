import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { SHARING_DIRECTORY_NAME } from './temporaryFiles';

const PRINT_OPTIONS = {
  // A4, in points.
  width: 595,
  height: 842,
  // For iOS versions that ignore the document's @page margin. Where WebKit applies it, it replaces these.
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Android's default is the device's font scale.
  textZoom: 100,
};

/** The file outlives the share sheet, because the receiving app can read it later. temporaryFiles deletes it. */
function prepareFile(fileName) {
  const directory = new Directory(Paths.cache, SHARING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const sharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareFile(fileName);
    file.create({ overwrite: true });
    // Writing bytes keeps a CSV's byte order mark, which a conversion to a native string can drop.
    await file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    const file = prepareFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
