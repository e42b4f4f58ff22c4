import { DomainError, type EntrySheet, entrySheetFieldsSchema, type Question } from '@engawa/core';
import { useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { collection, doc, serverTimestamp } from 'firebase/firestore';
import { useRef } from 'react';
import { useServices } from '../../services/useServices';
import { useStudentSession } from '../auth/useSession';
import { commitWrite } from '../documents';
import { type Action, type ActionOptions, useAction } from '../useAction';
import { buildEntrySheetsPath } from './entrySheetDrafts';
import { entrySheetKeys } from './entrySheetKeys';

interface NewEntrySheet extends Pick<EntrySheet, 'title' | 'companyName' | 'postingId'> {
  questions: (Question & { a?: string })[];
}

/** `onSuccess` gets the ID of the new sheet. */
export function useCreateEntrySheet(options?: ActionOptions<NewEntrySheet, string>): Action<NewEntrySheet> {
  const { backend } = useServices();
  const { userId } = useStudentSession();
  const queryClient = useQueryClient();
  // A failed attempt may have been stored, so repeating it reuses its ID.
  const lastAttemptRef = useRef<{ fields: object; id: string } | null>(null);

  return useAction(async ({ postingId, questions, ...names }: NewEntrySheet) => {
    const { data } = entrySheetFieldsSchema.safeParse({
      ...names,
      questions: questions.map((question) => ({ a: '', ...question })),
    });
    if (!data) throw new DomainError('invalid_request', 'new entry sheet has a field over its limit');
    const fields = { ...data, postingId, revision: 0 };
    const entrySheets = collection(backend.firestore, buildEntrySheetsPath(userId));
    const lastAttempt = lastAttemptRef.current;
    const isRepeat = lastAttempt !== null && isEqual(lastAttempt.fields, fields);
    const reference = isRepeat ? doc(entrySheets, lastAttempt.id) : doc(entrySheets);
    lastAttemptRef.current = { fields, id: reference.id };
    await commitWrite(backend, async (transaction) => {
      if (isRepeat && (await transaction.get(reference)).exists()) return;
      transaction.set(reference, { ...fields, updatedAt: serverTimestamp() });
    });
    lastAttemptRef.current = null;
    // The listeners lag behind the commit, and the editor opens at once.
    const entrySheet = { ...fields, id: reference.id, updatedAt: Date.now() };
    queryClient.setQueryData(entrySheetKeys.detail(reference.id), entrySheet);
    queryClient.setQueryData<EntrySheet[]>(
      entrySheetKeys.all(userId),
      (sheets) => sheets && uniqBy([entrySheet, ...sheets], ({ id }) => id),
    );
    return reference.id;
  }, options);
}
