import { DomainError, MAX_SIGNED_KEY_COUNT } from '@engawa/core';
import { delay } from 'es-toolkit';
import type { FileSender, MediaStore } from '../../services/media/MediaStore';
import type { Backend } from '../backend';
import { callFunction } from '../callFunction';

const HTTP_STATUS_OK = 200;

/** Returns a function that signs all the keys that it receives within one tick in one request. */
function createUrlBatcher(backend: Backend): (storageKey: string) => Promise<string | undefined> {
  let openBatch: { storageKeys: string[]; urlsByKey: Promise<Record<string, string>> } | null = null;

  async function sendBatch(storageKeys: string[]): Promise<Record<string, string>> {
    await delay(0);
    if (openBatch?.storageKeys === storageKeys) openBatch = null;
    return (await callFunction(backend, 'createDownloadUrls', { storageKeys })).urlsByKey;
  }

  return async (storageKey) => {
    if (openBatch === null || openBatch.storageKeys.length === MAX_SIGNED_KEY_COUNT) {
      const storageKeys: string[] = [];
      openBatch = { storageKeys, urlsByKey: sendBatch(storageKeys) };
    }
    openBatch.storageKeys.push(storageKey);
    return (await openBatch.urlsByKey)[storageKey];
  };
}

/** The server signs each URL, and the file goes straight between the device and the object storage. */
export function createMediaStore(backend: Backend, sendFile: FileSender): MediaStore {
  const fetchSignedUrl = createUrlBatcher(backend);
  return {
    async upload(file, kind, { owner, isGalleryItem = false, ...transferOptions }) {
      const { contentType, sizeBytes, durationSec } = file;
      const request = { owner, isGalleryItem, kind, contentType, sizeBytes, durationSec };
      const { storageKey, uploadUrl } = await callFunction(backend, 'createUploadUrl', request);
      // A native error's message can contain the signed URL, which must not reach a crash report.
      const status = await sendFile(file, uploadUrl, transferOptions).catch(() => 'no response');
      if (status !== HTTP_STATUS_OK) {
        throw new DomainError('upload_failed', `PUT of ${sizeBytes} bytes of ${contentType} got ${status}`);
      }
      return storageKey;
    },

    async urlFor(storageKey) {
      const url = await fetchSignedUrl(storageKey);
      if (url === undefined) throw new DomainError('forbidden', `server did not sign ${storageKey}`);
      return url;
    },

    async remove(storageKey) {
      await callFunction(backend, 'deleteMedia', { storageKey });
    },
  };
}
