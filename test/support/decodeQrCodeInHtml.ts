import { createCanvas, loadImage } from '@napi-rs/canvas';
import jsQR from 'jsqr';

const IMAGE_SIZE = 400;

/** Rasterizes the first SVG in `html`, and returns the text of the QR code that it shows. */
export async function decodeQrCodeInHtml(html: string) {
  const [svg = ''] = /<svg.*?<\/svg>/s.exec(html) ?? [];
  const context = createCanvas(IMAGE_SIZE, IMAGE_SIZE).getContext('2d');
  context.drawImage(await loadImage(Buffer.from(svg)), 0, 0, IMAGE_SIZE, IMAGE_SIZE);
  return jsQR(context.getImageData(0, 0, IMAGE_SIZE, IMAGE_SIZE).data, IMAGE_SIZE, IMAGE_SIZE)?.data;
}
