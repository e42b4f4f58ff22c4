import type { ImagePickerAsset } from 'expo-image-picker';
import { createDeviceFile } from './deviceFiles';
import { imageSizes } from './expoImageManipulator';

const CANCELLED_RESULT = { canceled: true, assets: null as ImagePickerAsset[] | null };

export const VideoExportPreset = { H264_1280x720: 6 };
export const launchImageLibraryAsync = jest.fn(() => Promise.resolve(CANCELLED_RESULT));
export const launchCameraAsync = jest.fn(() => Promise.resolve(CANCELLED_RESULT));
export const requestCameraPermissionsAsync = jest.fn(() => Promise.resolve({ granted: true }));

/** Puts a photo on the device. */
export function createImageAsset({
  width = 800,
  height = 600,
  mimeType = 'image/jpeg',
  sizeBytes = 100,
} = {}) {
  const uri = createDeviceFile(new Uint8Array(sizeBytes));
  imageSizes.set(uri, { width, height });
  return { type: 'image', uri, width, height, mimeType } satisfies ImagePickerAsset;
}

/** Puts a video on the device. */
export function createVideoAsset(durationMs: number | null) {
  const uri = createDeviceFile('video content');
  const size = { width: 1_280, height: 720 };
  return {
    type: 'video',
    uri,
    ...size,
    mimeType: 'video/mp4',
    duration: durationMs,
  } satisfies ImagePickerAsset;
}

/** Sets what the user chooses the next time that the library opens. */
export function setLibrarySelection(assets: ImagePickerAsset[]) {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}
