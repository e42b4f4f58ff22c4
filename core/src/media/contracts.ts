import { z } from 'zod';
import { emptySchema, storageKeySchema } from '../schemas';
import { MEDIA_KINDS } from './mediaItem';
import { mediaOwnerSchema } from './storageKey';

export const DOWNLOAD_URL_LIFETIME_SECONDS = 3_600;
export const MAX_SIGNED_KEY_COUNT = 50;

export const MEDIA_CONTRACTS = {
  createUploadUrl: {
    request: z.object({
      owner: mediaOwnerSchema,
      /** The file counts towards the limits of a student's gallery. */
      isGalleryItem: z.boolean(),
      kind: z.enum(MEDIA_KINDS),
      contentType: z.string().max(100),
      sizeBytes: z.int().nonnegative(),
      durationSec: z.number().nonnegative().nullable(),
    }),
    response: z.object({ storageKey: storageKeySchema, uploadUrl: z.string() }),
  },
  createDownloadUrls: {
    request: z.object({ storageKeys: z.array(storageKeySchema).max(MAX_SIGNED_KEY_COUNT) }),
    /** A key that the caller may not read is omitted. */
    response: z.object({ urlsByKey: z.record(z.string(), z.string()) }),
  },
  deleteMedia: { request: z.object({ storageKey: storageKeySchema }), response: emptySchema },
};
