import { bookmarkSchema, buildBookmarkId, entrySheetSchema } from '@engawa/core';
import { BOOKMARKS } from './content/bookmarks';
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
  for (const [index, bookmark] of BOOKMARKS.entries()) {
    seeder.addDocument(`${PROFILE_PATH}/bookmarks/${buildBookmarkId(bookmark)}`, bookmarkSchema, {
      ...bookmark,
      createdAt: seeder.getTime({ day: -1 - index, time: '21:00' }),
    });
  }
}
