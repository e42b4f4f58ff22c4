import type { MediaKind } from '@engawa/core';

export interface PickRequest {
  source: 'library' | 'camera';
  kinds: readonly MediaKind[];
  selectionLimit: number;
}

/** A file as the library or the camera returns it. */
export interface PickedAsset {
  kind: MediaKind;
  uri: string;
  contentType: string;
  /** Null for an image. Null or 0 for a video whose duration is unreadable. */
  durationSec: number | null;
}

export interface MediaPicker {
  /** The library needs no permission, because the system's picker hands over only the chosen files. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to an empty array when the user cancels. */
  pickAssets(request: PickRequest): Promise<PickedAsset[]>;
  /** Returns an upright JPEG or PNG copy without metadata, of a size that suits a phone screen. */
  shrinkImage(image: PickedAsset): Promise<PickedAsset>;
  /** Returns the video without the location that the camera recorded. */
  removeVideoLocation(video: PickedAsset): Promise<PickedAsset>;
  getFileSize(uri: string): Promise<number>;
}
