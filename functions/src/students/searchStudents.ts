import { blockSchema, matchesKeyword, studentIndexEntrySchema, studentSummarySchema } from '@engawa/core';
import { FieldPath } from 'firebase-admin/firestore';
import type { CallableHandler } from '../runtime/createCallable';
import { listDocuments, parseDocument } from '../runtime/documents';
import { requireRecruiter } from '../runtime/requireCaller';
import type { ServerContext } from '../runtime/ServerContext';
import { buildStudentQuery } from './buildStudentQuery';

/** With the caller's account, the blocks and the hidden profiles, a page stays within 25 document reads. */
const PAGE_SIZE = 20;

async function listBlockedStudentIds(
  { firestore }: ServerContext,
  companyId: string,
  studentIds: string[],
): Promise<string[]> {
  if (studentIds.length === 0) return [];
  const blocks = await listDocuments(
    firestore.collection('blocks').where('companyId', '==', companyId).where('studentId', 'in', studentIds),
    blockSchema,
  );
  return blocks.map(({ studentId }) => studentId);
}

/** A student who has just hidden keeps an index entry until the trigger runs. Without one, this is one read. */
async function listHiddenStudentIds({ firestore }: ServerContext, studentIds: string[]): Promise<string[]> {
  if (studentIds.length === 0) return [];
  const { docs } = await firestore
    .collection('studentProfiles')
    .where('visible', '==', false)
    .where(FieldPath.documentId(), 'in', studentIds)
    .select()
    .get();
  return docs.map(({ id }) => id);
}

export const searchStudents: CallableHandler<'searchStudents'> = async (
  context,
  caller,
  { filters, cursor },
) => {
  const { companyId } = await requireRecruiter(context, caller);
  const { docs } = await buildStudentQuery(context.firestore, filters, cursor).limit(PAGE_SIZE).get();
  const entries = docs.flatMap((snapshot) => parseDocument(snapshot, studentIndexEntrySchema) ?? []);
  const matches = entries.filter(({ searchTexts }) => matchesKeyword(searchTexts, filters.keyword));
  const studentIds = matches.map(({ id }) => id);
  const [blockedIds, hiddenIds] = await Promise.all([
    listBlockedStudentIds(context, companyId, studentIds),
    listHiddenStudentIds(context, studentIds),
  ]);
  const lastSnapshot = docs[PAGE_SIZE - 1];
  return {
    students: matches
      .filter(({ id }) => !blockedIds.includes(id) && !hiddenIds.includes(id))
      .map((entry) => studentSummarySchema.parse(entry)),
    nextCursor: lastSnapshot
      ? { id: lastSnapshot.id, updatedAtMs: Number(lastSnapshot.get('updatedAtMs')) }
      : null,
  };
};
