import type { FileSender } from '../../mobile/src/services/media/MediaStore';

/** Reports no progress, because `fetch` has no upload events. */
export const sendBrowserFile: FileSender = async (file, uploadUrl, { signal }) => {
  const body = await (await fetch(file.uri)).blob();
  const headers = { 'Content-Type': file.contentType };
  return (await fetch(uploadUrl, { method: 'PUT', headers, body, signal })).status;
};
