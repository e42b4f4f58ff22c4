import { randomUUID } from 'node:crypto';
import { File, Paths, type UploadOptions } from 'expo-file-system';

/** Writes a file to jest-expo's in-memory file system, and returns its URI. */
export function createDeviceFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file.uri;
}

/** Replaces `File.upload`, whose mock in jest-expo reports success without sending anything. */
export async function uploadDeviceFile(this: File, url: string, options: UploadOptions = {}) {
  const { httpMethod = 'POST', headers, onProgress } = options;
  onProgress?.({ bytesSent: this.size / 2, totalBytes: this.size });
  const response = await fetch(url, { method: httpMethod, headers, body: await this.bytes() });
  return { status: response.status, body: await response.text(), headers: {} };
}
