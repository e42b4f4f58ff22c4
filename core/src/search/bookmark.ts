import { z } from 'zod';
import { idSchema } from '../schemas';
import { companySearchEntrySchema, postingSummarySchema } from './companySearchEntry';

export const BOOKMARK_KINDS = ['company', 'posting'] as const;
export type BookmarkKind = (typeof BOOKMARK_KINDS)[number];

/** For each kind. */
export const MAX_BOOKMARK_COUNT = 100;

export interface BookmarkTarget {
  kind: BookmarkKind;
  targetId: string;
}

/** `studentProfiles/{userId}/bookmarks/{kind}`, oldest first. One read marks every card of a list. */
export const bookmarkListSchema = z.object({ targetIds: z.array(idSchema).max(MAX_BOOKMARK_COUNT) });
export type BookmarkList = z.output<typeof bookmarkListSchema>;

/** A bookmark with what its card shows. `company` or `posting` is null when it is not listed. */
export const bookmarkSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('company'), targetId: idSchema, company: companySearchEntrySchema.nullable() }),
  z.object({
    kind: z.literal('posting'),
    targetId: idSchema,
    posting: postingSummarySchema.extend({ companyName: z.string() }).nullable(),
  }),
]);
export type Bookmark = z.output<typeof bookmarkSchema>;

export function buildBookmarkListPath(studentId: string, kind: BookmarkKind): string {
  return `studentProfiles/${studentId}/bookmarks/${kind}`;
}
