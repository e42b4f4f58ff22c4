import { renderSVG } from 'uqr';
import { type Markup, renderMarkup } from './markup';

/** The QR specification asks for a quiet zone of four modules. */
const QUIET_ZONE_MODULE_COUNT = 4;

export function renderQrCode(url: string, caption: string): Markup {
  const image = { source: renderSVG(url, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT }) };
  return renderMarkup`<figure class="qr">${image}<figcaption>${caption}</figcaption></figure>`;
}
