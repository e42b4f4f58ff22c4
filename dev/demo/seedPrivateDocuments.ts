import { BOOKMARK_KINDS, bookmarkListSchema, buildBookmarkListPath, entrySheetSchema } from '@engawa/core';
import { BOOKMARKED_IDS } from './content/bookmarks';
import { COMPANIES } from './content/companies';
import { ENTRY_SHEETS, STUDENT_ANSWERS } from './content/entrySheets';
import { POSTINGS } from './content/postings';
import { DEMO_LOGINS } from './demoLogins';
import type { Seeder } from './Seeder';
import { buildQuestion } from './seedPostings';

const PROFILE_PATH = `studentProfiles/${DEMO_LOGINS.student}`;

export function seedEntrySheets(seeder: Seeder): void {
  for (const { id, title, postingId, questionIds, updatedDay } of ENTRY_SHEETS) {
    seeder.addDocument(`${PROFILE_PATH}/entrySheets/${id}`, entrySheetSchema, {
      title: seeder.getText(title),
      questions: questionIds.map((questionId) => ({
        ...buildQuestion(seeder, questionId),
        a: seeder.getText(STUDENT_ANSWERS[questionId] ?? ['', '']),
      })),
      postingId,
      companyName: postingId ? seeder.getText(COMPANIES[POSTINGS[postingId].companyId].name) : '',
      revision: 1,
      updatedAt: seeder.getTime({ day: updatedDay, time: '18:00' }),
    });
  }
}

export function seedBookmarks(seeder: Seeder): void {
  for (const kind of BOOKMARK_KINDS) {
    seeder.addDocument(buildBookmarkListPath(DEMO_LOGINS.student, kind), bookmarkListSchema, {
      targetIds: BOOKMARKED_IDS[kind],
    });
  }
}
