import type { ResumeSnapshot } from '../resume';

export const PDF_TEMPLATES = ['rirekisho', 'english'] as const;
export type PdfTemplate = (typeof PDF_TEMPLATES)[number];

export const YEAR_STYLES = ['western', 'era'] as const;
export type YearStyle = (typeof YEAR_STYLES)[number];

/** Everything that a printed résumé shows. */
export interface PrintableResume {
  resume: ResumeSnapshot;
  template: PdfTemplate;
  /** Applies to `rirekisho` only. */
  yearStyle: YearStyle;
  /** `YYYY-MM-DD`. The age, and whether a graduation is still expected, are as of this date. */
  issueDate: string;
  /** A data URL, because the print engine on iOS loads no local file. */
  photoDataUrl: string | null;
  qrUrl: string | null;
}
