import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';
import { temporaryFiles } from './temporaryFiles';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

describe('shareTextFile', () => {
  const shareCsv = (text) => sharing.shareTextFile({ fileName: 'report.csv', mimeType: 'text/csv', text });

  test('shares the text as UTF-8, with its byte order mark', async () => {
    await shareCsv('\uFEFFñ');
    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xb1]);
  });

  test('shares under fileName and mimeType', async () => {
    await shareCsv('text');
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/report\.csv$/), { mimeType: 'text/csv' });
  });

  test('replaces an earlier file of the same name', async () => {
    await shareCsv('a longer first text');
    await shareCsv('second');
    expect(await getSharedFile().text()).toBe('second');
  });

  test('writes a file that temporaryFiles deletes', async () => {
    await shareCsv('text');
    await temporaryFiles.deleteAll();
    expect(getSharedFile().exists).toBe(false);
  });
});

describe('sharePdf', () => {
  beforeEach(async () => {
    const printedFile = new File(Paths.cache, 'generated-name.pdf');
    printedFile.create();
    await printedFile.write('%PDF');
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
    await sharing.sharePdf({ fileName: 'report.pdf', html: '<p>Report</p>' });
  });

  test('shares the printed document', async () => {
    expect(await getSharedFile().text()).toBe('%PDF');
  });

  test('shares under fileName', () => {
    expect(getSharedFile().name).toBe('report.pdf');
  });

  test("ignores the device's font scale", () => {
    expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
  });
});
