import { pick } from 'es-toolkit/object';
import type { EmploymentType, JobType, Prefecture } from '../catalog';
import { type PostingContent, POSTING_TERMS } from './posting';

/** A posting as it is typed: dates are free text, and choices may be unmade. */
export type PostingFormValues = Omit<
  PostingContent,
  'jobType' | 'employmentType' | 'deadline' | 'internshipStartDate' | 'internshipEndDate'
> & {
  jobType: JobType | null;
  employmentType: EmploymentType | null;
  deadline: string;
  internshipStartDate: string;
  internshipEndDate: string;
};

export function buildEmptyPostingFormValues(prefecture: Prefecture): PostingFormValues {
  return {
    title: '',
    jobType: null,
    employmentType: null,
    prefecture,
    description: '',
    deadline: '',
    exclusive: false,
    isRemote: false,
    gradYears: [],
    internshipStartDate: '',
    internshipEndDate: '',
    terms: Object.fromEntries(POSTING_TERMS.map((term) => [term, ''])) as PostingContent['terms'],
    questions: [],
  };
}

function formatDateInput(calendarDate: string | null): string {
  return calendarDate?.replaceAll('-', '/') ?? '';
}

export function buildPostingFormValues(posting: PostingContent): PostingFormValues {
  return {
    ...pick(posting, ['title', 'jobType', 'employmentType', 'prefecture', 'description']),
    ...pick(posting, ['exclusive', 'isRemote', 'gradYears', 'terms', 'questions']),
    deadline: formatDateInput(posting.deadline),
    internshipStartDate: formatDateInput(posting.internshipStartDate),
    internshipEndDate: formatDateInput(posting.internshipEndDate),
  };
}
