import { buildFileName } from './buildFileName';
import type { ResumeDocument, ResumeTemplate } from './resumeDocument';

const TEMPLATE_TITLES: Record<ResumeTemplate, string> = { rirekisho: '履歴書', english: 'Resume' };

export function buildResumeTitle({ template, resume }: ResumeDocument): string {
  return `${TEMPLATE_TITLES[template]} ${resume.fullName}`.trim();
}

/** `履歴書_青木_そら_20270111.pdf` */
export function buildResumeFileName(document: ResumeDocument): string {
  return buildFileName(buildResumeTitle(document), document.issueDate, 'pdf');
}
