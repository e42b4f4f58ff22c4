import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { ObjectStorage } from '../../functions/src/adapters/ObjectStorage';

export const CLIP_DURATION_SEC = 6;

async function uploadFile(
  objectStorage: ObjectStorage,
  storageKey: string,
  contentType: string,
  content: Buffer,
): Promise<StoredFile> {
  const uploadUrl = await objectStorage.signUploadUrl(storageKey, contentType, content.length);
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    headers: { 'Content-Type': contentType },
    body: new Uint8Array(content),
  });
  if (!response.ok) throw new Error(`upload of ${storageKey} failed with status ${response.status}`);
  return { storageKey, sizeBytes: content.length };
}

interface StoredFile {
  storageKey: string;
  sizeBytes: number;
}

/** `keyStem` is a storage key without its extension. */
export async function uploadPicture(
  objectStorage: ObjectStorage,
  keyStem: string,
  svg: string,
): Promise<StoredFile> {
  const content = await sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
  return uploadFile(objectStorage, `${keyStem}.jpg`, 'image/jpeg', content);
}

export async function uploadClip(
  objectStorage: ObjectStorage,
  keyStem: string,
  clipName: 'river' | 'town' | 'festival',
): Promise<StoredFile> {
  const content = await readFile(join(__dirname, 'clips', `${clipName}.mp4`));
  return uploadFile(objectStorage, `${keyStem}.mp4`, 'video/mp4', content);
}
