import { describe, expect, it } from 'vitest';
import { type MediaMetadata, validateGalleryCapacity, validateMedia } from './mediaLimits';

const MEGABYTE = 1024 * 1024;
const IMAGE: MediaMetadata = { kind: 'image', contentType: 'image/jpeg', sizeBytes: 1, durationSec: null };
const VIDEO: MediaMetadata = { kind: 'video', contentType: 'video/mp4', sizeBytes: 1, durationSec: 5 };

describe('validateMedia', () => {
  it.each([
    ['an image of 10 MB', { ...IMAGE, sizeBytes: 10 * MEGABYTE }, 'jpg'],
    ['a video of 100 MB', { ...VIDEO, sizeBytes: 100 * MEGABYTE }, 'mp4'],
    ['a video of 60.0 s', { ...VIDEO, durationSec: 60 }, 'mp4'],
    ['a recording that overshoots 60 s by one frame', { ...VIDEO, durationSec: 60.033 }, 'mp4'],
    ['a QuickTime video', { ...VIDEO, contentType: 'video/quicktime' }, 'mov'],
  ])('accepts %s', (_title, metadata, expectedExtension) => {
    expect(validateMedia(metadata).extension).toBe(expectedExtension);
  });

  it.each([
    ['an image over 10 MB', { ...IMAGE, sizeBytes: 10 * MEGABYTE + 1 }, 'image_too_large'],
    ['a video over 100 MB', { ...VIDEO, sizeBytes: 100 * MEGABYTE + 1 }, 'video_too_large'],
    ['a video of 61 s', { ...VIDEO, durationSec: 61 }, 'video_too_long'],
    [
      'a video of 90 s and 150 MB',
      { ...VIDEO, durationSec: 90, sizeBytes: 150 * MEGABYTE },
      'video_too_long',
    ],
    ['a video whose durationSec is null', { ...VIDEO, durationSec: null }, 'video_duration_unknown'],
    ['a video whose durationSec is 0', { ...VIDEO, durationSec: 0 }, 'video_duration_unknown'],
    ['an empty file', { ...IMAGE, sizeBytes: 0 }, 'media_unsupported'],
    ['an SVG image', { ...IMAGE, contentType: 'image/svg+xml' }, 'media_unsupported'],
    ['a video declared as an image', { ...IMAGE, contentType: 'video/mp4' }, 'media_unsupported'],
  ])('rejects %s', (_title, metadata, reason) => {
    expect(() => validateMedia(metadata)).toThrow(expect.objectContaining({ reason }));
  });
});

describe('validateGalleryCapacity', () => {
  it.each([
    [IMAGE, 10, 'image_limit_reached'],
    [VIDEO, 3, 'video_limit_reached'],
  ])('rejects one more $kind at its limit', (item, itemCount, reason) => {
    const items = Array.from({ length: itemCount }, () => item);

    expect(() => validateGalleryCapacity(items, item.kind)).toThrow(expect.objectContaining({ reason }));
  });

  it('counts images and videos separately', () => {
    expect(() => validateGalleryCapacity([VIDEO, VIDEO, VIDEO], 'image')).not.toThrow();
  });
});
