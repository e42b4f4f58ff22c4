import { z } from 'zod';
import { compositeIdSchema, idSchema, instantSchema } from '../schemas';

/** `studentProfiles/{userId}/bookmarks/{targetId}_{kind}` */
export const bookmarkSchema = z.object({
  id: compositeIdSchema,
  kind: z.enum(['company', 'posting']),
  targetId: idSchema,
  createdAt: instantSchema,
});
export type Bookmark = z.output<typeof bookmarkSchema>;
export type BookmarkTarget = Pick<Bookmark, 'kind' | 'targetId'>;

export function buildBookmarkId({ kind, targetId }: BookmarkTarget): string {
  return `${targetId}_${kind}`;
}
