import { buildKeyPrefix, type MediaOwner } from '@engawa/core';
import { forEachAsync } from 'es-toolkit';
import type { ServerContext } from '../runtime/ServerContext';

const CONCURRENT_FILE_COUNT = 10;

export async function listOwnerKeys({ objectStorage }: ServerContext, owner: MediaOwner): Promise<string[]> {
  return (await objectStorage.listObjects(buildKeyPrefix(owner))).map(({ key }) => key);
}

export function deleteFiles({ objectStorage }: ServerContext, storageKeys: string[]): Promise<void> {
  return forEachAsync(storageKeys, (key) => objectStorage.deleteObject(key), {
    concurrency: CONCURRENT_FILE_COUNT,
  });
}
