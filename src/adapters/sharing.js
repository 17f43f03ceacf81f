import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_SIZE_POINTS = { width: 595, height: 842 };

// expo-print takes margins from this option on iOS, where they default to 0, and from the page's @page rule on Android.
const MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

export const sharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
