import { sortBy } from 'es-toolkit/array';
import { type EducationRow, formatSchoolName, type Resume } from '../resume';

/** `from` is null on the row that is taken from basic info, which has no entrance date. */
export type PrintedEducation = Pick<EducationRow, 'school' | 'to' | 'outcome'> & { from: string | null };

/** Oldest first. Without education rows, the school and graduation year of basic info are printed. */
export function getPrintedEducation(resume: Resume): PrintedEducation[] {
  if (resume.education.length > 0) return sortBy(resume.education, ['from']);
  if (resume.school === '') return [];
  const to = resume.gradYear === null ? null : `${resume.gradYear}-03-01`;
  return [{ school: formatSchoolName(resume), from: null, to }];
}

/** A student stays enrolled or employed through the month in which a row ends. */
export function hasMonthEnded(date: string, issueDate: string): boolean {
  return date.slice(0, 7) < issueDate.slice(0, 7);
}
