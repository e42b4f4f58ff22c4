import { getBrandStyle } from '../../../mobile/src/theme/colors';

/** An SVG of a white glyph on the colour that the app gives this company's cover. */
export function drawLogo(companyId: string, logoPath: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="-9 -9 42 42">
    <rect x="-9" y="-9" width="42" height="42" fill="${getBrandStyle(companyId).color}"/>
    <path d="${logoPath}" fill="#fff" fill-rule="evenodd"/>
  </svg>`;
}
