import { type EntrySheet, entrySheetSchema } from '@engawa/core';
import { listDocuments } from '../../functions/src/runtime/documents';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { generateId, toStoredFields } from './builders';

export function buildEntrySheet(overrides: Partial<EntrySheet> = {}): EntrySheet {
  return {
    id: generateId('sheet'),
    title: 'Spring sheet',
    companyName: '',
    questions: [{ q: 'What are your hobbies?', a: 'I bake bread.', characterLimit: 120 }],
    postingId: null,
    revision: 1,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export async function createEntrySheet(
  context: ServerContext,
  studentId: string,
  overrides: Partial<EntrySheet> = {},
) {
  const entrySheet = buildEntrySheet(overrides);
  await context.firestore
    .doc(`studentProfiles/${studentId}/entrySheets/${entrySheet.id}`)
    .set(toStoredFields(entrySheet));
  return entrySheet;
}

export function listEntrySheets(context: ServerContext, studentId: string) {
  return listDocuments(
    context.firestore.collection(`studentProfiles/${studentId}/entrySheets`),
    entrySheetSchema,
  );
}
