import { type Canvas, createCanvas } from '@napi-rs/canvas';
import jsQR from 'jsqr';
import type { PDFPageProxy } from 'pdfjs-dist';

/** 216 dpi, less than a phone's camera resolves on paper. */
const RENDER_SCALE = 3;

function decodeQrCode(canvas: Canvas) {
  const { data, width, height } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return jsQR(data, width, height)?.data;
}

async function readPage(page: PDFPageProxy) {
  const { width, height } = page.getViewport({ scale: 1 });
  const textItems = (await page.getTextContent()).items.filter((item) => 'str' in item);
  return {
    widthPt: Math.round(width),
    heightPt: Math.round(height),
    /** Without whitespace, which a PDF does not store reliably. */
    text: textItems.map(({ str }) => str.replace(/\s/g, '')).join(''),
    /** Where the rightmost text ends. */
    textRightPt: Math.max(...textItems.map((item) => item.transform[4] + item.width)),
    /** Renders the page and decodes the QR code from its pixels. */
    async scanQrCode() {
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
      await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
      return decodeQrCode(canvas);
    },
  };
}

export async function readPdf(bytes: ArrayBuffer | Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_value, index) => readPage(await pdf.getPage(index + 1))),
  );
  return { pages, text: pages.map(({ text }) => text).join('') };
}
