import type { MediaKind, MediaMetadata, MediaOwner } from '@engawa/core';

/** A file on the device that is ready to upload. */
export interface MediaFile extends MediaMetadata {
  uri: string;
}

export interface TransferOptions {
  /** Receives the fraction that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
  owner: MediaOwner;
  /** The file counts towards the limits of the student's gallery. */
  isGalleryItem?: boolean;
}

/** Sends `file` to a signed URL with PUT, and resolves to the HTTP status. */
export type FileSender = (file: MediaFile, uploadUrl: string, options: TransferOptions) => Promise<number>;

export interface MediaStore {
  /** Makes one attempt, and resolves to the new storage key. */
  upload(file: MediaFile, kind: MediaKind, options: UploadOptions): Promise<string>;
  /** A short-lived URL. Rejects with `forbidden` when the user may not see the file. */
  urlFor(storageKey: string): Promise<string>;
  /** Deletes the file unless a document still references it. */
  remove(storageKey: string): Promise<void>;
}
