import { create } from 'zustand';
import type { MediaFile } from '../services/media/MediaStore';
import { registerAccountReset } from './createPersistedStore';

export interface Upload {
  id: string;
  /** Identifies the gallery or the field that shows this upload. */
  scope: string;
  file: MediaFile;
  /** From 0 to 1. */
  progress: number;
  /** Null until the upload has failed. */
  error: unknown;
  abortController: AbortController;
  retry: () => void;
}

/** Outside any component, so that an upload survives leaving its screen. */
export const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

export function addUpload(upload: Upload): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(uploadId: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
  }));
}

/** Also cancels the transfer if it is still running. */
export function removeUpload({ id, abortController }: Pick<Upload, 'id' | 'abortController'>): void {
  abortController.abort();
  useUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) }));
}

registerAccountReset(() => useUploadStore.getState().uploads.forEach(removeUpload));
