import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { phonePdfPrinter } from './phonePdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

describe('printToFile', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///Print/random.pdf', numberOfPages: 2 });
  });

  it.each([
    ['A4 instead of US Letter', { width: 595, height: 842 }],
    [
      'the margins that iOS does not read from the HTML',
      { margins: { top: 42, right: 42, bottom: 42, left: 42 } },
    ],
    ["a text size that ignores Android's font setting", { textZoom: 100 }],
  ])('asks for %s', async (_description, expectedOptions) => {
    await phonePdfPrinter.printToFile('<p>履歴書</p>');

    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
  });

  it('returns the URI of the printed file', async () => {
    expect(await phonePdfPrinter.printToFile('<p>履歴書</p>')).toBe('file:///Print/random.pdf');
  });
});

describe('loadJpegDataUrl', () => {
  const downloadedFile = { base64: () => Promise.resolve('/9j/AAAA'), delete: jest.fn() };

  beforeEach(() => {
    downloadedFile.delete.mockClear();
    jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(downloadedFile as unknown as File);
  });

  it('returns the download as a data URL', async () => {
    expect(await phonePdfPrinter.loadJpegDataUrl('https://files.example/photo')).toBe(
      'data:image/jpeg;base64,/9j/AAAA',
    );
  });

  it('leaves no copy of the photo in the cache', async () => {
    await phonePdfPrinter.loadJpegDataUrl('https://files.example/photo');

    expect(downloadedFile.delete).toHaveBeenCalledTimes(1);
  });
});
