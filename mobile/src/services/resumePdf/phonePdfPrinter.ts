import { PDF_PAGE } from '@engawa/core';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from './PdfPrinter';

const { width, height, margin } = PDF_PAGE;

export const phonePdfPrinter: PdfPrinter = {
  async loadJpegDataUrl(url) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, `${randomUUID()}.jpg`));
    const base64 = await file.base64();
    file.delete();
    return `data:image/jpeg;base64,${base64}`;
  },

  async printToFile(html) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS reads only `margins`, and Android only the HTML's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise apply the system's font size to the page.
      textZoom: 100,
    });
    return uri;
  },

  deleteFile: (uri) => new File(uri).delete(),
};
