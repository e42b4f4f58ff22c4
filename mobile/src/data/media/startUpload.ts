import { randomUUID } from 'expo-crypto';
import type { MediaFile, UploadOptions } from '../../services/media/MediaStore';
import type { Services } from '../../services/Services';
import { addUpload, removeUpload, updateUpload } from '../../stores/uploadStore';
import { uploadMedia } from './uploadMedia';

interface UploadRequest extends Pick<UploadOptions, 'owner' | 'isGalleryItem'> {
  scope: string;
  file: MediaFile;
  /** Puts the stored file into its document. A retry calls it again with the same arguments. */
  attachFile: (storageKey: string, uploadId: string) => unknown;
}

/** Uploads and attaches a file in the background, and keeps its state in the upload store until then. */
export function startUpload(services: Services, { scope, file, attachFile, ...target }: UploadRequest): void {
  const id = randomUUID();
  const abortController = new AbortController();
  const { signal } = abortController;
  let storageKey: string | null = null;

  async function runUpload(): Promise<void> {
    updateUpload(id, { error: null, progress: 0 });
    try {
      storageKey ??= await uploadMedia(services, file, {
        ...target,
        signal,
        onProgress: (progress) => updateUpload(id, { progress }),
      });
      if (signal.aborted) return;
      updateUpload(id, { progress: 1 });
      await attachFile(storageKey, id);
      removeUpload({ id, abortController });
    } catch (error) {
      updateUpload(id, { error });
    }
  }

  addUpload({
    id,
    scope,
    file,
    progress: 0,
    error: null,
    abortController,
    retry: () => void runUpload(),
  });
  void runUpload();
}
