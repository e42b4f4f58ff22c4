import { buildFileName } from './buildFileName';
import type { PrintableResume, PdfTemplate } from './printableResume';

const TEMPLATE_TITLES: Record<PdfTemplate, string> = { rirekisho: '履歴書', english: 'Resume' };

export function buildResumeTitle({ template, resume }: PrintableResume): string {
  return `${TEMPLATE_TITLES[template]} ${resume.fullName}`.trim();
}

/** `履歴書_青木_そら_20270111.pdf` */
export function buildResumeFileName(document: PrintableResume): string {
  return buildFileName(buildResumeTitle(document), document.issueDate, 'pdf');
}
