export interface PdfPrinter {
  /** Downloads an image and returns it as a data URL, which is how printed HTML embeds it. */
  loadJpegDataUrl: (url: string) => Promise<string>;
  /** Prints `html` on A4 pages and returns the URI of the file. */
  printToFile: (html: string) => Promise<string>;
  deleteFile: (uri: string) => void;
}

/** Shows self-contained HTML that is `PREVIEW_WIDTH` wide, scaled to fit its parent. */
export interface HtmlPreviewProps {
  html: string;
  label: string;
}
