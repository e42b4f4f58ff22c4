import { sortBy } from 'es-toolkit/array';
import type { EducationOutcome, QualificationRow, Resume, WorkHistoryRow } from '../resume';
import { getPrintedEducation, hasMonthEnded, type PrintedEducation } from './printedEducation';

/** One ruled line of a 履歴書 table. */
export interface TableLine {
  text: string;
  date?: string;
  role?: 'heading' | 'closing';
}

export const BLANK_LINE: TableLine = { text: '' };

const OUTCOME_TERMS: Record<EducationOutcome, { past: string; expected: string }> = {
  graduation: { past: '卒業', expected: '卒業見込み' },
  completion: { past: '修了', expected: '修了見込み' },
  withdrawal: { past: '中途退学', expected: '中途退学予定' },
};

function buildEducationLines(row: PrintedEducation, issueDate: string): TableLine[] {
  const entranceLines = row.from === null ? [] : [{ date: row.from, text: `${row.school}　入学` }];
  if (row.to === null) return [...entranceLines, { text: `${row.school}　在学中` }];
  const terms = OUTCOME_TERMS[row.outcome ?? 'graduation'];
  const term = hasMonthEnded(row.to, issueDate) ? terms.past : terms.expected;
  return [...entranceLines, { date: row.to, text: `${row.school}　${term}` }];
}

function buildWorkLines({ employer, position, from, to }: WorkHistoryRow, issueDate: string): TableLine[] {
  const startTerm = from > issueDate ? '入社予定' : '入社';
  const startLine = { date: from, text: `${employer}　${startTerm}${position && `（${position}）`}` };
  if (to === null) return from > issueDate ? [startLine] : [startLine, { text: '現在に至る' }];
  return [
    startLine,
    { date: to, text: `${employer}　${hasMonthEnded(to, issueDate) ? '退職' : '退職予定'}` },
  ];
}

export function buildHistoryLines(resume: Resume, issueDate: string): TableLine[] {
  const workLines = sortBy(resume.workHistory, ['from']).flatMap((row) => buildWorkLines(row, issueDate));
  return [
    { text: '学歴', role: 'heading' },
    ...getPrintedEducation(resume).flatMap((row) => buildEducationLines(row, issueDate)),
    BLANK_LINE,
    { text: '職歴', role: 'heading' },
    ...(workLines.length > 0 ? workLines : [{ text: 'なし' }]),
    { text: '以上', role: 'closing' },
  ];
}

/** An examination is passed (合格); a licence or a score is obtained (取得). */
function buildQualificationLine({ name, obtained }: QualificationRow, issueDate: string): TableLine {
  if (/(取得|合格|修了|認定|予定|見込み?|勉強中)$/.test(name)) return { date: obtained, text: name };
  if (obtained > issueDate) return { date: obtained, text: `${name}　取得予定` };
  return { date: obtained, text: `${name}　${/(検定|試験)(?!.*点)/.test(name) ? '合格' : '取得'}` };
}

export function buildQualificationLines(resume: Resume, issueDate: string): TableLine[] {
  if (resume.qualifications.length === 0) return resume.hasNoQualifications ? [{ text: '特になし' }] : [];
  return [
    ...sortBy(resume.qualifications, ['obtained']).map((row) => buildQualificationLine(row, issueDate)),
    { text: '以上', role: 'closing' },
  ];
}
