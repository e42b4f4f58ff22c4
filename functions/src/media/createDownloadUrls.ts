import { DOWNLOAD_URL_LIFETIME_SECONDS, isActiveUser, type User, userSchema } from '@engawa/core';
import { filterAsync, zipObject } from 'es-toolkit';
import type { CallableHandler, Caller } from '../runtime/createCallable';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { groupKeysByOwner } from './groupKeysByOwner';
import { canReadMedia } from './mediaAccess';

async function findActiveUser(context: ServerContext, { userId }: Caller): Promise<User | null> {
  if (userId === null) return null;
  const user = await findDocument(context.firestore.doc(`users/${userId}`), userSchema);
  return isActiveUser(user) ? user : null;
}

export const createDownloadUrls: CallableHandler<'createDownloadUrls'> = async (context, caller, request) => {
  const user = await findActiveUser(context, caller);
  const readableGroups = await filterAsync(groupKeysByOwner(request.storageKeys), ({ owner }) =>
    canReadMedia(context, user, owner),
  );
  const storageKeys = readableGroups.flatMap((group) => group.storageKeys);
  const urls = await Promise.all(
    storageKeys.map((key) => context.objectStorage.signDownloadUrl(key, DOWNLOAD_URL_LIFETIME_SECONDS)),
  );
  return { urlsByKey: zipObject(storageKeys, urls) };
};
