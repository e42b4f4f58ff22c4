import {
  buildPostingFormValues,
  DomainError,
  type PostingContent,
  postingSchema,
  type PostingStatus,
} from '@engawa/core';
import { collection, doc, serverTimestamp } from 'firebase/firestore';
import type { Backend } from '../backend';
import { commitWrite, requireDocument } from '../documents';
import { assertNoEditConflict, type BaseValues } from '../drafts/editConflict';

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
  edit?: { content: PostingContent; baseValues: BaseValues };
}

/** Fails with `conflict` instead of undoing a colleague's change of status. */
export function updatePosting(
  backend: Backend,
  { postingId, expectedStatus, status, edit }: PostingUpdate,
): Promise<void> {
  const reference = doc(backend.firestore, `postings/${postingId}`);
  return commitWrite(backend, async (transaction) => {
    const posting = await requireDocument(transaction, reference, postingSchema);
    if (posting.status !== expectedStatus && posting.status !== status) {
      throw new DomainError(
        'conflict',
        `posting ${postingId} has status ${posting.status}, expected ${expectedStatus}`,
      );
    }
    if (edit) {
      assertNoEditConflict(
        edit.baseValues,
        buildPostingFormValues(posting),
        buildPostingFormValues(edit.content),
      );
    }
    transaction.update(reference, { ...edit?.content, status, updatedAt: serverTimestamp() });
  });
}
