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
  getFileSize: async (uri) => (await (await fetch(uri)).blob()).size,
};
