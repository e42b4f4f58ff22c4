import type { ResumeDocument, ResumeTemplate } from './resumeDocument';

const TEMPLATE_TITLES: Record<ResumeTemplate, string> = { rirekisho: '履歴書', english: 'Resume' };

/** A file name has at most 255 bytes, and a code point takes up to 4. */
const MAX_TITLE_CODE_POINT_COUNT = 55;

/** Reserved in a file name on some system, or in a `file://` URL. */
const RESERVED_PATTERN = /[\s\p{Cc}\p{Cf}\\/:*?"<>|#%[\]{}^`]+/gu;

export function buildResumeTitle({ template, resume }: ResumeDocument): string {
  return `${TEMPLATE_TITLES[template]} ${resume.fullName}`.trim();
}

/** `履歴書_青木_そら_20270111.pdf` */
export function buildResumeFileName(document: ResumeDocument): string {
  const title = [...buildResumeTitle(document)].slice(0, MAX_TITLE_CODE_POINT_COUNT).join('');
  return `${title} ${document.issueDate.replaceAll('-', '')}.pdf`.replace(RESERVED_PATTERN, '_');
}
