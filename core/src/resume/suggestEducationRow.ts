import { calculateGraduationYear } from '../dates';
import type { EducationValues } from './historyForms';
import type { Resume } from './studentProfile';

export const SCHOOL_STAGES = ['juniorHigh', 'highSchool', 'university', 'graduateSchool', 'other'] as const;
export type SchoolStage = (typeof SCHOOL_STAGES)[number];

/** The years of entering and leaving, relative to graduating from a four-year degree. */
const YEAR_OFFSETS: Record<Exclude<SchoolStage, 'other'>, { from: number; to: number }> = {
  juniorHigh: { from: -10, to: -7 },
  highSchool: { from: -7, to: -4 },
  university: { from: -4, to: 0 },
  graduateSchool: { from: 0, to: 2 },
};

type SuggestedRow = Omit<EducationValues['education'][number], 'id'>;

/** Basic info's school and faculty, as one row names them. */
export function formatSchoolName({ school, faculty }: Pick<Resume, 'school' | 'faculty'>): string {
  return `${school} ${faculty}`.trim();
}

/** The form values of a new row, with the April and March of a school career without gaps. */
export function suggestEducationRow(resume: Resume, stage: SchoolStage): SuggestedRow {
  const row: SuggestedRow = {
    school: stage === 'university' ? formatSchoolName(resume) : '',
    from: '',
    to: '',
    outcome: stage === 'graduateSchool' ? 'completion' : 'graduation',
  };
  const yearFromBirthDate = resume.birthDate === null ? null : calculateGraduationYear(resume.birthDate);
  // A gap year moves the university years but not the school years before them.
  const graduationYear =
    stage === 'university' ? (resume.gradYear ?? yearFromBirthDate) : (yearFromBirthDate ?? resume.gradYear);
  if (stage === 'other' || graduationYear === null) return row;
  const { from, to } = YEAR_OFFSETS[stage];
  return { ...row, from: `${graduationYear + from}/04`, to: `${graduationYear + to}/03` };
}
