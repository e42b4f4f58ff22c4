import { type MediaItem, studentProfileSchema, validateGalleryCapacity } from '@engawa/core';
import { doc, serverTimestamp } from 'firebase/firestore';
import { retry } from 'es-toolkit';
import type { MediaFile } from '../../services/media/MediaStore';
import type { Services } from '../../services/Services';
import type { Backend } from '../backend';
import { commitWrite, parseDocument } from '../documents';
import { isRetryableError } from '../useAction';
import { startUpload } from './startUpload';

export const GALLERY_UPLOAD_SCOPE = 'gallery';

/** Uploads that finish together, and the résumé's autosave, all write the profile document. */
const CONTENTION_RETRY_OPTIONS = {
  retries: 5,
  delay: () => Math.random() * 400,
  shouldRetry: isRetryableError,
};

/** `changeMedia` gets the server's current list, and must give the same result when it is applied twice. */
function updateGallery(
  backend: Backend,
  studentId: string,
  changeMedia: (media: MediaItem[]) => MediaItem[],
): Promise<void> {
  const reference = doc(backend.firestore, 'studentProfiles', studentId);
  return retry(
    () =>
      commitWrite(backend, async (transaction) => {
        const profile = parseDocument(await transaction.get(reference), studentProfileSchema);
        if (profile === null) throw new Error(`profile ${studentId} is missing or malformed`);
        transaction.update(reference, { media: changeMedia(profile.media), updatedAt: serverTimestamp() });
      }),
    CONTENTION_RETRY_OPTIONS,
  );
}

export function addGalleryFile(services: Services, studentId: string, file: MediaFile): void {
  const { kind, durationSec, sizeBytes } = file;
  startUpload(services, {
    scope: GALLERY_UPLOAD_SCOPE,
    owner: { type: 'students', id: studentId },
    isGalleryItem: true,
    file,
    attachFile: (storageKey, id) =>
      updateGallery(services.backend, studentId, (media) => {
        const otherItems = media.filter((item) => item.id !== id);
        validateGalleryCapacity(otherItems, kind);
        return [...otherItems, { id, kind, storageKey, durationSec, sizeBytes }];
      }),
  });
}

export function moveGalleryItem(
  backend: Backend,
  studentId: string,
  { itemId, targetIndex }: { itemId: string; targetIndex: number },
): Promise<void> {
  return updateGallery(backend, studentId, (media) => {
    const reorderedItems = media.filter((item) => item.id !== itemId);
    reorderedItems.splice(targetIndex, 0, ...media.filter((item) => item.id === itemId));
    return reorderedItems;
  });
}

/** The file goes second, because the server deletes only a file that no document references. */
export async function deleteGalleryItem(
  services: Services,
  studentId: string,
  item: MediaItem,
): Promise<void> {
  await updateGallery(services.backend, studentId, (media) => media.filter(({ id }) => id !== item.id));
  await services.mediaStore.remove(item.storageKey);
}
