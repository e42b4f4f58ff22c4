import type { FileSharer } from '../../mobile/src/services/media/FileSharer';
import { showSuccess } from '../../mobile/src/stores/feedbackStore';

function downloadFile(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

/** Downloads a file and copies a link, in place of the share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile: ({ uri, fileName }) => downloadFile(uri, fileName),
  shareText: ({ content, fileName, mimeType }) =>
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), fileName),
  async shareLink(url) {
    await navigator.clipboard.writeText(url);
    showSuccess('Link copied. A phone opens its share sheet here.');
  },
};
