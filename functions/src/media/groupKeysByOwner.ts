import { buildKeyPrefix, getKeyOwner, type MediaOwner } from '@engawa/core';
import { groupBy } from 'es-toolkit';

export function groupKeysByOwner(storageKeys: string[]): { owner: MediaOwner; storageKeys: string[] }[] {
  const keysByPrefix = groupBy(storageKeys, (storageKey) => buildKeyPrefix(getKeyOwner(storageKey)));
  return Object.entries(keysByPrefix).map(([prefix, keys]) => ({
    owner: getKeyOwner(prefix),
    storageKeys: keys,
  }));
}
