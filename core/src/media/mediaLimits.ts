import { DomainError } from '../errors';
import { MAX_MEDIA_COUNTS, type MediaKind } from './mediaItem';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_MEDIA_MEGABYTES: Record<MediaKind, number> = { image: 10, video: 100 };
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_UPLOAD_RETRY_COUNT = 3;

/** Formats that browsers display and that cannot carry a script, as SVG can. */
export const MEDIA_FORMATS = [
  { contentType: 'image/jpeg', kind: 'image', extension: 'jpg' },
  { contentType: 'image/png', kind: 'image', extension: 'png' },
  { contentType: 'video/mp4', kind: 'video', extension: 'mp4' },
  { contentType: 'video/quicktime', kind: 'video', extension: 'mov' },
  { contentType: 'video/webm', kind: 'video', extension: 'webm' },
] as const;
type MediaFormat = (typeof MEDIA_FORMATS)[number];

export interface MediaMetadata {
  kind: MediaKind;
  contentType: string;
  sizeBytes: number;
  /** Null for an image. A picker reports an unreadable duration as null or 0. */
  durationSec: number | null;
}

function validateDuration(durationSec: number | null): void {
  if (!durationSec) throw new DomainError('video_duration_unknown', `video has durationSec ${durationSec}`);
  // A camera that stops recording at the limit overshoots it by a few frames.
  if (Math.round(durationSec) > MAX_VIDEO_DURATION_SEC) {
    throw new DomainError('video_too_long', `durationSec ${durationSec} exceeds ${MAX_VIDEO_DURATION_SEC}`);
  }
}

/** Returns the file's format, or throws a `DomainError` whose reason names the limit that it exceeds. */
export function validateMedia({ kind, contentType, sizeBytes, durationSec }: MediaMetadata): MediaFormat {
  const format = MEDIA_FORMATS.find((entry) => entry.contentType === contentType && entry.kind === kind);
  if (!format || sizeBytes === 0) {
    throw new DomainError('media_unsupported', `${kind} is empty or has an unsupported contentType`);
  }
  if (kind === 'video') validateDuration(durationSec);
  if (sizeBytes > MAX_MEDIA_MEGABYTES[kind] * BYTES_PER_MEGABYTE) {
    throw new DomainError(
      `${kind}_too_large`,
      `${kind} with sizeBytes ${sizeBytes} exceeds ${MAX_MEDIA_MEGABYTES[kind]} MB`,
    );
  }
  return format;
}

export function countMedia(items: readonly { kind: MediaKind }[], kind: MediaKind): number {
  return items.filter((item) => item.kind === kind).length;
}

/** Throws unless a gallery that holds `items` accepts one more of `kind`. */
export function validateGalleryCapacity(items: readonly { kind: MediaKind }[], kind: MediaKind): void {
  if (countMedia(items, kind) >= MAX_MEDIA_COUNTS[kind]) {
    throw new DomainError(`${kind}_limit_reached`, `gallery has ${MAX_MEDIA_COUNTS[kind]} of kind ${kind}`);
  }
}
