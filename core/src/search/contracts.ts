import { z } from 'zod';
import { BOOKMARK_KINDS, bookmarkListSchema, bookmarkSchema } from './bookmark';

/** The IDs that are still to be listed, so that a change between two pages skips and repeats none. */
const cursorSchema = bookmarkListSchema.shape.targetIds.nullable();

export const SEARCH_CONTRACTS = {
  listBookmarks: {
    request: z.object({ kind: z.enum(BOOKMARK_KINDS), cursor: cursorSchema }),
    response: z.object({ items: z.array(bookmarkSchema), nextCursor: cursorSchema }),
  },
};
