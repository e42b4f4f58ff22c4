import { getKeyOwner } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import { requireUser } from '../runtime/requireCaller';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';
import { requireWriteAccess } from './mediaAccess';

/** Succeeds without deleting a file that is still referenced, as by a submitted application. */
export const deleteMedia: CallableHandler<'deleteMedia'> = async (context, caller, { storageKey }) => {
  const owner = getKeyOwner(storageKey);
  await requireWriteAccess(context, await requireUser(context, caller), owner);
  await deleteUnreferencedFiles(context, owner, [storageKey]);
  return {};
};
