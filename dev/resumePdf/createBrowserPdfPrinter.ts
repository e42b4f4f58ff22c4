import type { PdfPrinter } from '../../mobile/src/services/resumePdf/PdfPrinter';
import type { DevServerClient } from '../server/devServerClient';

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`failed to read a blob of type ${blob.type}`));
    reader.readAsDataURL(blob);
  });
}

/** In a browser expo-print opens the print dialog, so the dev server prints with Chromium. */
export function createBrowserPdfPrinter(devServer: DevServerClient): PdfPrinter {
  return {
    async loadJpegDataUrl(url) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`image request failed with status ${response.status}`);
      return readAsDataUrl(await response.blob());
    },

    async printToFile(html) {
      return URL.createObjectURL(new Blob([await devServer.printPdf(html)], { type: 'application/pdf' }));
    },

    deleteFile: (uri) => URL.revokeObjectURL(uri),
  };
}
