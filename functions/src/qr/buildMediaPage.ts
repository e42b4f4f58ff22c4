import {
  buildKeyPrefix,
  DOWNLOAD_URL_LIFETIME_SECONDS,
  isActiveUser,
  isQrToken,
  studentProfileSchema,
  userSchema,
} from '@engawa/core';
import * as logger from 'firebase-functions/logger';
import { findDocument, listDocuments } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import type { PageRequest, PageResponse } from '../web/createPageFunction';
import {
  type PublicGallery,
  renderBusyPage,
  renderGalleryPage,
  renderUnavailablePage,
} from './renderMediaPage';

function getNameInitial(fullName: string): string {
  const [firstGrapheme] = new Intl.Segmenter().segment(fullName.trim());
  return firstGrapheme?.segment.toUpperCase() ?? '';
}

async function findPublicGallery(context: ServerContext, qrToken: string): Promise<PublicGallery | null> {
  const { firestore, objectStorage } = context;
  if (!isQrToken(qrToken)) return null;
  const profileQuery = firestore.collection('studentProfiles').where('qrToken', '==', qrToken).limit(1);
  const [profile] = await listDocuments(profileQuery, studentProfileSchema);
  if (!profile?.visible) return null;
  const user = await findDocument(firestore.doc(`users/${profile.id}`), userSchema);
  if (!isActiveUser(user)) return null;

  // The student writes `media`, and rules cannot check the keys inside a list.
  const keyPrefix = buildKeyPrefix({ type: 'students', id: profile.id });
  const ownMedia = profile.media.filter(({ storageKey }) => storageKey.startsWith(keyPrefix));
  const items = await Promise.all(
    ownMedia.map(async ({ kind, storageKey }) => ({
      kind,
      url: await objectStorage.signDownloadUrl(storageKey, DOWNLOAD_URL_LIFETIME_SECONDS),
    })),
  );
  return { nameInitial: getNameInitial(profile.fullName), items };
}

/** A hidden, deleted, replaced and unknown token all get the same response, which reveals none of them. */
export async function buildMediaPage(
  context: ServerContext,
  { slug, language }: PageRequest,
): Promise<PageResponse> {
  try {
    const gallery = await findPublicGallery(context, slug);
    return gallery
      ? { status: 200, html: renderGalleryPage(language, gallery) }
      : { status: 404, html: renderUnavailablePage(language) };
  } catch (error) {
    logger.error('Failed to load a public media page', error);
    return { status: 503, html: renderBusyPage(language) };
  }
}
