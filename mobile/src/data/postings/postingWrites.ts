import { DomainError, type PostingContent, type PostingStatus } from '@engawa/core';
import { collection, doc, serverTimestamp } from 'firebase/firestore';
import type { Backend } from '../backend';
import { commitWrite } from '../documents';

export function generatePostingId({ firestore }: Backend): string {
  return doc(collection(firestore, 'postings')).id;
}

interface NewPosting {
  postingId: string;
  companyId: string;
  status: PostingStatus;
  content: PostingContent;
}

/** Repeating it with the same `postingId`, after a lost acknowledgement, leaves one posting. */
export function createPosting(
  backend: Backend,
  { postingId, companyId, status, content }: NewPosting,
): Promise<void> {
  const reference = doc(backend.firestore, `postings/${postingId}`);
  return commitWrite(backend, async (transaction) => {
    const fields = { ...content, companyId, status, updatedAt: serverTimestamp() };
    if ((await transaction.get(reference)).exists()) transaction.update(reference, fields);
    else transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
  });
}

interface PostingUpdate {
  postingId: string;
  /** The status that the recruiter saw. */
  expectedStatus: PostingStatus;
  status: PostingStatus;
  content?: PostingContent;
}

/** Fails with `conflict` instead of undoing a colleague's change of status. */
export function updatePosting(
  backend: Backend,
  { postingId, expectedStatus, status, content }: PostingUpdate,
): Promise<void> {
  const reference = doc(backend.firestore, `postings/${postingId}`);
  return commitWrite(backend, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists()) throw new DomainError('not_found', `posting ${postingId} is missing`);
    const storedStatus = String(snapshot.get('status'));
    if (storedStatus !== expectedStatus && storedStatus !== status) {
      throw new DomainError(
        'conflict',
        `posting ${postingId} has status ${storedStatus}, expected ${expectedStatus}`,
      );
    }
    transaction.update(reference, { ...content, status, updatedAt: serverTimestamp() });
  });
}
