import { MAX_UPLOAD_RETRY_COUNT } from '@engawa/core';
import { retry } from 'es-toolkit';
import type { MediaFile, UploadOptions } from '../../services/media/MediaStore';
import { reportError } from '../../services/reportError';
import type { Services } from '../../services/Services';
import { isRetryableError } from '../useAction';

const FIRST_RETRY_DELAY_MS = 500;

/** Resolves to the storage key. A failure that outlasts the retries is reported; a refusal is not retried. */
export async function uploadMedia(
  { mediaStore, crashReporter }: Pick<Services, 'mediaStore' | 'crashReporter'>,
  file: MediaFile,
  options: UploadOptions,
): Promise<string> {
  try {
    return await retry(() => mediaStore.upload(file, file.kind, options), {
      retries: MAX_UPLOAD_RETRY_COUNT,
      delay: (retryIndex) => FIRST_RETRY_DELAY_MS * 2 ** retryIndex,
      shouldRetry: isRetryableError,
      signal: options.signal,
    });
  } catch (error) {
    if (isRetryableError(error) && !options.signal?.aborted) {
      reportError(crashReporter, error);
    }
    throw error;
  }
}
