import { eraseVideoMetadata } from '@engawa/core';
import { millisecondsInSecond } from 'date-fns/constants';
import type { MediaPicker } from '../../mobile/src/services/media/MediaPicker';
import { phoneMediaPicker } from '../../mobile/src/services/media/phoneMediaPicker';

export const browserMediaPicker: MediaPicker = {
  ...phoneMediaPicker,
  // In a browser expo-image-picker reports seconds, which the phone's code takes for milliseconds.
  pickAssets: async (request) =>
    (await phoneMediaPicker.pickAssets(request)).map(({ durationSec, ...asset }) => ({
      ...asset,
      durationSec: Number.isFinite(durationSec) ? Number(durationSec) * millisecondsInSecond : null,
    })),
  async removeVideoLocation(video) {
    const bytes = new Uint8Array(await (await fetch(video.uri)).arrayBuffer());
    eraseVideoMetadata({
      sizeBytes: bytes.length,
      readBytes: (offset, length) => bytes.slice(offset, offset + length),
      writeBytes: (offset, newBytes) => bytes.set(newBytes, offset),
    });
    return { ...video, uri: URL.createObjectURL(new Blob([bytes], { type: video.contentType })) };
  },
  getFileSize: async (uri) => (await (await fetch(uri)).blob()).size,
};
