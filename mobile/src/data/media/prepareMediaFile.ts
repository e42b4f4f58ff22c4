import { DomainError, validateMedia } from '@engawa/core';
import type { MediaPicker, PickedAsset } from '../../services/media/MediaPicker';
import type { MediaFile } from '../../services/media/MediaStore';

/** Shrinks an image first, so that the limits apply to the file that is uploaded. Throws a `DomainError`. */
export async function prepareMediaFile(mediaPicker: MediaPicker, asset: PickedAsset): Promise<MediaFile> {
  try {
    const preparedAsset =
      asset.kind === 'image'
        ? await mediaPicker.shrinkImage(asset)
        : await mediaPicker.removeVideoLocation(asset);
    const file = { ...preparedAsset, sizeBytes: await mediaPicker.getFileSize(preparedAsset.uri) };
    validateMedia(file);
    return file;
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('media_unsupported', `failed to decode a file of type ${asset.contentType}`);
  }
}
