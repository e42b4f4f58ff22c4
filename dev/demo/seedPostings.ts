import { type PostingContent, postingSchema, type Question } from '@engawa/core';
import { lightFormat } from 'date-fns/lightFormat';
import { nextFriday } from 'date-fns/nextFriday';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import { mapValues } from 'es-toolkit/object';
import { COMPANIES } from './content/companies';
import { getSchoolYearStart, resolveDate } from './content/demoTime';
import { type DemoPosting, POSTINGS } from './content/postings';
import { POSTING_NOTES_BY_TYPE, POSTING_TERMS_BY_TYPE } from './content/postingTerms';
import { type QuestionId, QUESTIONS } from './content/questions';
import type { Seeder } from './Seeder';

const DAYS_FROM_DEADLINE_TO_INTERNSHIP = 14;

export function buildQuestion(seeder: Seeder, questionId: QuestionId): Question {
  const { text, characterLimit } = QUESTIONS[questionId];
  return { q: seeder.getText(text), characterLimit };
}

/** A short internship runs from a Monday to a Friday, about two weeks after its deadline. */
function buildInternshipDates(
  { employmentType, deadlineDay }: DemoPosting,
  now: Date,
): Pick<PostingContent, 'internshipStartDate' | 'internshipEndDate'> {
  if (employmentType !== 'short_intern' || deadlineDay === undefined)
    return { internshipStartDate: null, internshipEndDate: null };
  const monday = nextMonday(parseISO(resolveDate(deadlineDay + DAYS_FROM_DEADLINE_TO_INTERNSHIP, now)));
  return {
    internshipStartDate: lightFormat(monday, 'yyyy-MM-dd'),
    internshipEndDate: lightFormat(nextFriday(monday), 'yyyy-MM-dd'),
  };
}

export function seedPostings(seeder: Seeder): void {
  const { now, getText } = seeder;
  const schoolYearStart = getSchoolYearStart(now);
  for (const [index, [postingId, posting]] of Object.entries<DemoPosting>(POSTINGS).entries()) {
    const { companyId, employmentType, deadlineDay } = posting;
    const createdAt = seeder.getTime({
      day: (posting.status === 'closed' ? -60 : -25) - index,
      time: '10:00',
    });
    seeder.addDocument(`postings/${postingId}`, postingSchema, {
      companyId,
      employmentType,
      jobType: posting.jobType,
      status: posting.status ?? 'open',
      title: getText(posting.title),
      prefecture: posting.prefecture ?? COMPANIES[companyId].prefecture,
      description: `${getText(posting.summary)}\n\n${getText(POSTING_NOTES_BY_TYPE[employmentType])}`,
      deadline: deadlineDay === undefined ? null : resolveDate(deadlineDay, now),
      exclusive: posting.exclusive ?? false,
      isRemote: posting.isRemote ?? false,
      gradYears: employmentType === 'full_time' ? [schoolYearStart + 1, schoolYearStart + 2] : [],
      ...buildInternshipDates(posting, now),
      terms: mapValues(POSTING_TERMS_BY_TYPE[employmentType], (term) =>
        getText(term).replace('{amount}', posting.payYen.toLocaleString('en')),
      ),
      questions: (posting.questionIds ?? []).map((questionId) => buildQuestion(seeder, questionId)),
      createdAt,
      updatedAt: createdAt,
    });
  }
}
