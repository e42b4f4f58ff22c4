import { eraseVideoMetadata, MAX_VIDEO_DURATION_SEC } from '@engawa/core';
import { millisecondsInSecond } from 'date-fns/constants';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import type { MediaPicker, PickedAsset, PickRequest } from './MediaPicker';

/** At this size even an incompressible PNG with alpha stays under the limit of 10 MB. */
const MAX_IMAGE_EDGE_PIXELS = 1_600;
const JPEG_QUALITY = 0.8;
/** JPEG would turn their transparent pixels black. */
const TRANSPARENT_CONTENT_TYPES = ['image/png', 'image/webp', 'image/gif', 'image/avif'];

function convertAsset({ type, uri, mimeType, duration }: ImagePickerAsset): PickedAsset {
  if (type !== 'video')
    return { kind: 'image', uri, contentType: mimeType ?? 'image/jpeg', durationSec: null };
  const durationSec = duration ? duration / millisecondsInSecond : null;
  return { kind: 'video', uri, contentType: mimeType ?? 'video/mp4', durationSec };
}

async function pickAssets({ source, kinds, selectionLimit }: PickRequest): Promise<PickedAsset[]> {
  const options: ImagePickerOptions = {
    mediaTypes: kinds.map((kind) => `${kind}s` as const),
    videoMaxDuration: MAX_VIDEO_DURATION_SEC,
    // An iPhone records HEVC, which many browsers that open the public page cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  };
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync(options)
      : await launchImageLibraryAsync({
          ...options,
          allowsMultipleSelection: selectionLimit > 1,
          selectionLimit,
        });
  return assets?.map(convertAsset) ?? [];
}

/** Decoding applies the EXIF rotation, and encoding writes no EXIF, so the location is dropped too. */
async function shrinkImage(image: PickedAsset): Promise<PickedAsset> {
  const context = ImageManipulator.manipulate(image.uri);
  // The picker's own width and height can be those from before the rotation.
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(original.width, original.height));
  const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
  const resized = await context.resize(size).renderAsync();

  const format = TRANSPARENT_CONTENT_TYPES.includes(image.contentType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  // A decoded photo holds about 50 MB of native memory, which the garbage collector does not see.
  [original, resized, context].forEach((nativeObject) => nativeObject.release());
  return { ...image, uri, contentType: `image/${format}` };
}

/** Changes the picker's own copy in the cache, never the original in the library. */
function removeVideoLocation(video: PickedAsset): Promise<PickedAsset> {
  const file = new File(video.uri);
  const handle = file.open(FileMode.ReadWrite);
  try {
    eraseVideoMetadata({
      sizeBytes: file.size,
      readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      writeBytes(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
    });
  } finally {
    handle.close();
  }
  return Promise.resolve(video);
}

export const phoneMediaPicker: MediaPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  pickAssets,
  shrinkImage,
  removeVideoLocation,
  getFileSize: (uri) => Promise.resolve(new File(uri).size),
};
