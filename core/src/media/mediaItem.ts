import { z } from 'zod';
import { idSchema, storageKeySchema } from '../schemas';

export const MEDIA_KINDS = ['image', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MAX_MEDIA_COUNTS: Record<MediaKind, number> = { image: 10, video: 3 };

/** An element of a student's `media` array, whose order is the display order. */
export const mediaItemSchema = z.object({
  id: idSchema,
  kind: z.enum(MEDIA_KINDS),
  storageKey: storageKeySchema,
  durationSec: z.number().nullable(),
  sizeBytes: z.int(),
});
export type MediaItem = z.output<typeof mediaItemSchema>;
