import type { ResumeSnapshot } from '../resume';

export const RESUME_TEMPLATES = ['rirekisho', 'english'] as const;
export type ResumeTemplate = (typeof RESUME_TEMPLATES)[number];

export const YEAR_STYLES = ['western', 'era'] as const;
export type YearStyle = (typeof YEAR_STYLES)[number];

/** Everything that a printed résumé shows. */
export interface ResumeDocument {
  resume: ResumeSnapshot;
  template: ResumeTemplate;
  /** Applies to `rirekisho` only. */
  yearStyle: YearStyle;
  /** `YYYY-MM-DD`. The age, and whether a graduation is still expected, are as of this date. */
  issueDate: string;
  /** A data URL, because the print engine on iOS loads no local file. */
  photoDataUrl: string | null;
  qrUrl: string | null;
}
