import {
  type Bookmark,
  type BookmarkKind,
  bookmarkListSchema,
  buildBookmarkListPath,
  companySchema,
  companySearchEntrySchema,
  idSchema,
  postingSummarySchema,
} from '@engawa/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableHandler } from '../runtime/createCallable';
import { findDocument } from '../runtime/documents';
import { requireStudent } from '../runtime/requireCaller';

const postingSourceSchema = postingSummarySchema.extend({ companyId: idSchema });
const companySourceSchema = companySchema.pick({ name: true });

async function readCompanyBookmark(firestore: Firestore, targetId: string): Promise<Bookmark> {
  const company = await findDocument(
    firestore.doc(`companySearchIndex/${targetId}`),
    companySearchEntrySchema,
  );
  return { kind: 'company', targetId, company };
}

async function readPostingBookmark(firestore: Firestore, targetId: string): Promise<Bookmark> {
  const source = await findDocument(firestore.doc(`postings/${targetId}`), postingSourceSchema);
  // A student can bookmark any ID, and a draft is private to its company.
  if (source === null || source.status === 'draft') return { kind: 'posting', targetId, posting: null };
  const { companyId, ...summary } = source;
  const company = await findDocument(firestore.doc(`companies/${companyId}`), companySourceSchema);
  return { kind: 'posting', targetId, posting: { ...summary, companyName: company?.name ?? '' } };
}

/** A posting takes 2 reads. The account and the IDs, which the app also reads, add 3 to a page's. */
const SOURCES = {
  company: { pageSize: 20, readBookmark: readCompanyBookmark },
  posting: { pageSize: 11, readBookmark: readPostingBookmark },
} satisfies Record<BookmarkKind, object>;

async function listNewestFirstIds(
  firestore: Firestore,
  studentId: string,
  kind: BookmarkKind,
): Promise<string[]> {
  const list = await findDocument(firestore.doc(buildBookmarkListPath(studentId, kind)), bookmarkListSchema);
  return list?.targetIds.reverse() ?? [];
}

/** Joins on the server, because the app would need one round trip for the IDs and another for the cards. */
export const listBookmarks: CallableHandler<'listBookmarks'> = async (context, caller, { kind, cursor }) => {
  const { firestore } = context;
  const student = await requireStudent(context, caller);
  const { pageSize, readBookmark } = SOURCES[kind];
  const targetIds = cursor ?? (await listNewestFirstIds(firestore, student.id, kind));
  return {
    items: await Promise.all(targetIds.slice(0, pageSize).map((id) => readBookmark(firestore, id))),
    nextCursor: targetIds.length > pageSize ? targetIds.slice(pageSize) : null,
  };
};
