import type { MediaItem, MediaKind, MediaOwnerType } from '@engawa/core';
import { generateId } from './builders';

export function generateStorageKey(ownerType: MediaOwnerType, ownerId: string, kind: MediaKind = 'image') {
  return `${ownerType}/${ownerId}/${generateId(kind)}.${kind === 'image' ? 'jpg' : 'mp4'}`;
}

export function buildMediaItem(studentId: string, kind: MediaKind = 'image'): MediaItem {
  return {
    id: generateId('media'),
    kind,
    storageKey: generateStorageKey('students', studentId, kind),
    durationSec: kind === 'video' ? 5 : null,
    sizeBytes: 1_000,
  };
}
