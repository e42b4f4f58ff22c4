import { randomUUID } from 'node:crypto';
import {
  buildKeyPrefix,
  DomainError,
  type MediaOwnerType,
  studentProfileSchema,
  validateGalleryCapacity,
  validateMedia,
} from '@engawa/core';
import { millisecondsInHour } from 'date-fns/constants';
import { consumeRateLimit, type RateLimit } from '../runtime/consumeRateLimit';
import type { CallableHandler } from '../runtime/createCallable';
import { requireDocument } from '../runtime/documents';
import { requireUser } from '../runtime/requireCaller';
import { requireWriteAccess } from './mediaAccess';

/** Bounds the storage that one account can fill with files that it never attaches. */
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'upload', maxCount: 120, windowMs: millisecondsInHour };
const VIDEO_OWNER_TYPES: MediaOwnerType[] = ['students', 'companies'];

export const createUploadUrl: CallableHandler<'createUploadUrl'> = async (context, caller, request) => {
  const { owner, kind, contentType, sizeBytes } = request;
  const user = await requireUser(context, caller);
  await requireWriteAccess(context, user, owner);

  const { extension } = validateMedia(request);
  if (kind === 'video' && !VIDEO_OWNER_TYPES.includes(owner.type)) {
    throw new DomainError('media_unsupported', `owner type ${owner.type} accepts no video`);
  }
  if (request.isGalleryItem) {
    const profileReference = context.firestore.doc(`studentProfiles/${user.id}`);
    validateGalleryCapacity((await requireDocument(profileReference, studentProfileSchema)).media, kind);
  }
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, user.id);

  const storageKey = `${buildKeyPrefix(owner)}${randomUUID()}.${extension}`;
  const uploadUrl = await context.objectStorage.signUploadUrl(storageKey, contentType, sizeBytes);
  return { storageKey, uploadUrl };
};
