import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileSharer } from './FileSharer';

/**
 * The receiving app may read the file after the sheet has closed, so it is deleted only before the next
 * share. That leaves at most one file of personal data in the cache.
 */
function createShareTarget(fileName: string): File {
  const directory = new Directory(Paths.cache, 'share');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export const phoneFileSharer: FileSharer = {
  async shareFile({ uri, fileName, mimeType }) {
    const target = createShareTarget(fileName);
    await new File(uri).copy(target);
    await shareAsync(target.uri, { mimeType, dialogTitle: fileName });
  },

  async shareText({ content, fileName, mimeType }) {
    const target = createShareTarget(fileName);
    target.write(content);
    await shareAsync(target.uri, { mimeType, dialogTitle: fileName });
  },

  async shareLink(url) {
    // Android ignores the `url` field.
    await Share.share({ message: url });
  },
};
