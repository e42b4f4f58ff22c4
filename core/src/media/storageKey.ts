import { z } from 'zod';
import { compositeIdSchema } from '../schemas';
import type { MediaKind } from './mediaItem';
import { MEDIA_FORMATS } from './mediaLimits';

export const MEDIA_OWNER_TYPES = ['students', 'companies', 'recruiters', 'threads'] as const;
export type MediaOwnerType = (typeof MEDIA_OWNER_TYPES)[number];

/** Access to a file is access to its owner, which is the first two segments of its storage key. */
export const mediaOwnerSchema = z.object({ type: z.enum(MEDIA_OWNER_TYPES), id: compositeIdSchema });
export type MediaOwner = z.output<typeof mediaOwnerSchema>;

export function buildKeyPrefix({ type, id }: MediaOwner): string {
  return `${type}/${id}/`;
}

/** Throws unless `storageKey` satisfies `storageKeySchema`. */
export function getKeyOwner(storageKey: string): MediaOwner {
  const [type, id] = storageKey.split('/');
  return mediaOwnerSchema.parse({ type, id });
}

export function getKeyMediaKind(storageKey: string): MediaKind {
  return MEDIA_FORMATS.find(({ extension }) => storageKey.endsWith(`.${extension}`))?.kind ?? 'image';
}
