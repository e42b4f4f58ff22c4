import { DomainError } from '@engawa/core';
import { delay, range } from 'es-toolkit';
import type { MediaStore } from '../mobile/src/services/media/MediaStore';
import type { Faults } from './server/devServerClient';

const SLOW_STEP_COUNT = 10;
const SLOW_STEP_DELAY_MS = 400;

/**
 * Wraps `mediaStore`, whose files the dev server keeps on the local file system. An upload fails or is slow
 * according to `getFaultMode`. Over loopback it would otherwise finish before any progress shows.
 */
export function createFakeMediaStore(
  mediaStore: MediaStore,
  getFaultMode: () => Promise<Faults['storage']>,
): MediaStore {
  return {
    ...mediaStore,
    async upload(file, kind, options) {
      const faultMode = await getFaultMode();
      if (faultMode === 'failing') throw new DomainError('upload_failed', 'FakeMediaStore is set to fail');
      if (faultMode === 'normal') return mediaStore.upload(file, kind, options);

      for (const stepIndex of range(SLOW_STEP_COUNT)) {
        options.onProgress?.(stepIndex / SLOW_STEP_COUNT);
        await delay(SLOW_STEP_DELAY_MS, { signal: options.signal });
      }
      return mediaStore.upload(file, kind, { ...options, onProgress: undefined });
    },
  };
}
