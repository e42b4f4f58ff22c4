/** A4 and its margin on every side, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 42 } as const;

const CONTENT_WIDTH = PDF_PAGE.width - 2 * PDF_PAGE.margin;
const PREVIEW_GUTTER = 18;
const PIXELS_PER_POINT = 96 / 72;

/** The width in CSS pixels that a preview lays out at, before it is scaled to the screen. */
export const PREVIEW_WIDTH = Math.ceil((PDF_PAGE.width + 2 * PREVIEW_GUTTER) * PIXELS_PER_POINT);

// `.page` has a fixed width because iOS scales the content to the printable width, not by CSS units.
export const PAGE_CSS = `
@page { size: A4; margin: ${PDF_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body { overflow-wrap: anywhere; line-break: strict; font-variant-ligatures: none; }
.page { width: ${CONTENT_WIDTH}pt; }
.page + .page { break-before: page; page-break-before: always; }
.text { white-space: pre-wrap; }
.qr svg { display: block; width: 26mm; height: 26mm; margin: 0 auto; shape-rendering: crispEdges; }
@media screen {
  .page {
    width: ${PDF_PAGE.width}pt;
    min-height: ${PDF_PAGE.height}pt;
    margin: ${PREVIEW_GUTTER}pt auto;
    padding: ${PDF_PAGE.margin}pt;
    background: #fff;
    box-shadow: 0 1pt 8pt rgba(21, 25, 37, 0.2);
  }
}`;
