import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { prepareMediaFile } from '../../../mobile/src/data/media/prepareMediaFile';
import { phoneFileSharer } from '../../../mobile/src/services/media/phoneFileSharer';
import { phoneMediaPicker } from '../../../mobile/src/services/media/phoneMediaPicker';
import { sendPhoneFile } from '../../../mobile/src/services/media/sendPhoneFile';
import { generateId } from '../../support/builders';
import { generateStorageKey } from '../../support/media';
import { createDeviceFile } from '../../support/mocks/deviceFiles';
import { imageSizes } from '../../support/mocks/expoImageManipulator';
import {
  createImageAsset,
  createVideoAsset,
  launchCameraAsync,
  setLibrarySelection,
} from '../../support/mocks/expoImagePicker';
import { devServer } from '../../support/testBackend';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LIBRARY_REQUEST = { source: 'library', kinds: ['image', 'video'], selectionLimit: 1 } as const;

async function pickFile(asset: Parameters<typeof setLibrarySelection>[0][number]) {
  setLibrarySelection([asset]);
  const [pickedAsset] = await phoneMediaPicker.pickAssets(LIBRARY_REQUEST);
  return prepareMediaFile(phoneMediaPicker, pickedAsset!);
}

function readFile(uri: string) {
  return new File(uri).textSync();
}

describe('picking an image', () => {
  it.each([
    ['a 12 MB photo', { width: 4_000, height: 3_000, sizeBytes: 12_000_000 }, 'jpeg 1600x1200', 'image/jpeg'],
    ['a HEIC photo', { mimeType: 'image/heic' }, 'jpeg 800x600', 'image/jpeg'],
    ['a small JPEG, to drop its EXIF', { width: 300, height: 400 }, 'jpeg 300x400', 'image/jpeg'],
    ['a PNG, which may be transparent', { mimeType: 'image/png' }, 'png 800x600', 'image/png'],
  ])('encodes %s again', async (_title, image, expectedContent, expectedType) => {
    const { uri, contentType, sizeBytes } = await pickFile(createImageAsset(image));

    expect([readFile(uri), contentType, sizeBytes]).toEqual([
      expectedContent,
      expectedType,
      expectedContent.length,
    ]);
  });

  it('sizes a photo by its dimensions after the EXIF rotation', async () => {
    const asset = createImageAsset({ width: 4_000, height: 3_000 });
    imageSizes.set(asset.uri, { width: 3_000, height: 4_000 });

    expect(readFile((await pickFile(asset)).uri)).toBe('jpeg 1200x1600');
  });

  it('rejects a file that cannot be decoded', async () => {
    const asset = createImageAsset();
    imageSizes.delete(asset.uri);

    await expect(pickFile(asset)).rejects.toMatchObject({ reason: 'media_unsupported' });
  });
});

describe('picking a video', () => {
  it('converts a duration of 60,000 ms to 60 s', async () => {
    expect(await pickFile(createVideoAsset(60_000))).toMatchObject({ kind: 'video', durationSec: 60 });
  });

  it.each([
    [61_000, 'video_too_long'],
    [0, 'video_duration_unknown'],
    [null, 'video_duration_unknown'],
  ])('rejects a duration of %s ms with %s', async (durationMs, reason) => {
    await expect(pickFile(createVideoAsset(durationMs))).rejects.toMatchObject({ reason });
  });

  it('erases the location in the file', async () => {
    const uri = createDeviceFile('\0\0\0\x14moov\0\0\0\x0cudta+35/');

    const file = await pickFile({ ...createVideoAsset(1_000), uri });

    expect(readFile(file.uri)).toBe('\0\0\0\x14moov\0\0\0\x0cfree\0\0\0\0');
  });

  it('stops the camera at 60 s', async () => {
    await phoneMediaPicker.pickAssets({ source: 'camera', kinds: ['video'], selectionLimit: 1 });

    expect(launchCameraAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 60 }),
    );
  });
});

it('returns no asset when the picker is cancelled', async () => {
  expect(await phoneMediaPicker.pickAssets(LIBRARY_REQUEST)).toEqual([]);
});

describe('sendPhoneFile', () => {
  async function sendVideo(onProgress?: (progress: number) => void) {
    const file = await pickFile(createVideoAsset(1_000));
    const key = generateStorageKey('students', generateId('student'), 'video');
    const uploadUrl = await devServer.signUrl({ method: 'PUT', key, ...file }, 60);
    return sendPhoneFile(file, uploadUrl, { onProgress });
  }

  it('sends the method, type and size that the URL is signed for', async () => {
    expect(await sendVideo()).toBe(200);
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();

    await sendVideo(onProgress);

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });
});

describe('phoneFileSharer', () => {
  const CSV_FILE = { content: 'a,b', fileName: 'applicants.csv', mimeType: 'text/csv' };

  function getSharedUri() {
    return jest.mocked(shareAsync).mock.lastCall![0];
  }

  it('shares a copy of a file under fileName', async () => {
    const uri = createDeviceFile('pdf content');

    await phoneFileSharer.shareFile({
      uri,
      fileName: '履歴書.pdf',
      mimeType: 'application/pdf',
    });

    expect([decodeURI(getSharedUri()), readFile(getSharedUri())]).toEqual([
      expect.stringMatching(/\/履歴書\.pdf$/),
      'pdf content',
    ]);
  });

  it('shares text as a file', async () => {
    await phoneFileSharer.shareText(CSV_FILE);

    expect(readFile(getSharedUri())).toBe('a,b');
  });

  it('deletes the previously shared file', async () => {
    await phoneFileSharer.shareText(CSV_FILE);
    const previousUri = getSharedUri();

    await phoneFileSharer.shareText({ ...CSV_FILE, fileName: 'other.csv' });

    expect(new File(previousUri).exists).toBe(false);
  });

  it('shares a link as the message', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await phoneFileSharer.shareLink('https://engawa.example/q/token');

    expect(shareSpy).toHaveBeenCalledWith({ message: 'https://engawa.example/q/token' });
  });
});
