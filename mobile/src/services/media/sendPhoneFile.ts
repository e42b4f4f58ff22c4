import { File } from 'expo-file-system';
import type { FileSender } from './MediaStore';

/** Streams from disk, so a video of 100 MB never enters JavaScript memory. */
export const sendPhoneFile: FileSender = async (file, uploadUrl, { onProgress, signal }) => {
  const { status } = await new File(file.uri).upload(uploadUrl, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': file.contentType },
    onProgress: ({ bytesSent }) => onProgress?.(bytesSent / file.sizeBytes),
    signal,
  });
  return status;
};
