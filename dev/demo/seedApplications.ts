import { applicationSchema, buildApplicationId, type EntrySheetContent } from '@engawa/core';
import { pick } from 'es-toolkit/object';
import { buildPair } from './buildPair';
import { APPLICATIONS } from './content/applications';
import { APPLICANT_ANSWERS, STUDENT_ANSWERS } from './content/entrySheets';
import { type DemoPosting, POSTINGS } from './content/postings';
import { getAdminId } from './content/staff';
import { type StudentId, STUDENTS } from './content/students';
import { DEMO_LOGINS } from './demoLogins';
import type { Seeder } from './Seeder';
import { buildQuestion } from './seedPostings';
import type { ResumesByStudent } from './seedStudents';
import type { DemoMatch } from './seedThreads';

function buildEntrySheet(
  seeder: Seeder,
  posting: DemoPosting,
  studentId: StudentId,
): EntrySheetContent | null {
  if (posting.questionIds === undefined) return null;
  const answers = studentId === DEMO_LOGINS.student ? STUDENT_ANSWERS : APPLICANT_ANSWERS;
  return {
    title: seeder.getText(posting.title),
    questions: posting.questionIds.map((questionId) => ({
      ...buildQuestion(seeder, questionId),
      a: seeder.getText(answers[questionId] ?? STUDENTS[studentId].selfPr),
    })),
  };
}

/** Returns the matches of the applications that reached an interview. */
export function seedApplications(seeder: Seeder, resumes: ResumesByStudent): DemoMatch[] {
  return APPLICATIONS.flatMap(([postingId, studentId, status, submittedDay]) => {
    const posting: DemoPosting = POSTINGS[postingId];
    const { companyId } = posting;
    const postingTitle = seeder.getText(posting.title);
    const createdAt = seeder.getTime({ day: submittedDay, time: '18:30' });
    const updatedAt =
      status === 'submitted' ? createdAt : seeder.getTime({ day: submittedDay + 2, time: '11:00' });
    seeder.addDocument(`applications/${buildApplicationId(postingId, studentId)}`, applicationSchema, {
      postingId,
      postingTitle,
      companyId,
      ...pick(buildPair(seeder, companyId, studentId), ['companyName', 'companyLogoKey']),
      studentId,
      status,
      offerResponse: null,
      resume: resumes[studentId],
      entrySheet: buildEntrySheet(seeder, posting, studentId),
      createdAt,
      updatedAt,
    });
    if (status !== 'interview' && status !== 'offer') return [];
    return {
      companyId,
      studentId,
      origin: { kind: 'interview', senderId: getAdminId(companyId), text: postingTitle },
      createdAt: updatedAt,
    };
  });
}
