import { buildInterestId, buildThreadId, type Interest, interestSchema } from '@engawa/core';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

interface ContactHistory {
  hasThreadOrApplication: boolean;
  wantToTalk: Interest | null;
}

export async function readContactHistory(
  { firestore }: ServerContext,
  companyId: string,
  studentId: string,
): Promise<ContactHistory> {
  const [thread, wantToTalk, applications] = await Promise.all([
    firestore.doc(`threads/${buildThreadId(companyId, studentId)}`).get(),
    findDocument(
      firestore.doc(`interests/${buildInterestId(companyId, studentId, 'want_to_talk')}`),
      interestSchema,
    ),
    firestore
      .collection('applications')
      .where('companyId', '==', companyId)
      .where('studentId', '==', studentId)
      .select()
      .limit(1)
      .get(),
  ]);
  return { hasThreadOrApplication: thread.exists || !applications.empty, wantToTalk };
}
