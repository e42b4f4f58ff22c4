import { MEDIA_OWNER_TYPES, storageKeySchema } from '@engawa/core';
import { subDays } from 'date-fns';
import { forEachAsync } from 'es-toolkit';
import type { ServerContext } from '../runtime/ServerContext';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';
import { groupKeysByOwner } from './groupKeysByOwner';

/** Until then, an open form or an unsent message on a device may still attach the file. */
const GRACE_PERIOD_DAYS = 7;
const CONCURRENT_OWNER_COUNT = 20;

/** Deletes files that were never attached to a document, or have since been replaced. */
export async function deleteUnattachedUploads(context: ServerContext): Promise<void> {
  const cutoffMs = subDays(context.getNow(), GRACE_PERIOD_DAYS).getTime();
  for (const ownerType of MEDIA_OWNER_TYPES) {
    const objects = await context.objectStorage.listObjects(`${ownerType}/`);
    const candidateKeys = objects
      .filter(({ key, modifiedAt }) => modifiedAt < cutoffMs && storageKeySchema.safeParse(key).success)
      .map(({ key }) => key);
    await forEachAsync(
      groupKeysByOwner(candidateKeys),
      ({ owner, storageKeys }) => deleteUnreferencedFiles(context, owner, storageKeys),
      { concurrency: CONCURRENT_OWNER_COUNT },
    );
  }
}
