import { DomainError, type MediaItem, type MediaKind } from '@engawa/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { confirmAction, findSelectedTab, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { generateId } from '../../support/builders';
import { createStudent } from '../../support/creators';
import { buildMediaItem } from '../../support/media';
import { addFromLibrary, listStudentFiles } from '../../support/mediaSteps';
import {
  createImageAsset,
  createVideoAsset,
  requestCameraPermissionsAsync,
} from '../../support/mocks/expoImagePicker';
import { setIsOnline } from '../../support/mocks/netInfo';
import { openUrl, renderApp } from '../../support/renderApp';

async function openGallery(kinds: MediaKind[] = []) {
  const studentId = generateId('student');
  const media = kinds.map((kind) => buildMediaItem(studentId, kind));
  await createStudent(backendContext, { id: studentId, media });
  const recordError = jest.fn();
  const { mediaStore } = await renderApp({
    userId: studentId,
    url: 'engawa://resume',
    services: { crashReporter: { record: recordError } },
  });
  const uploadFile = mediaStore.upload;
  return { studentId, media, recordError, uploadFile, uploadSpy: jest.spyOn(mediaStore, 'upload') };
}

async function readGallery(studentId: string): Promise<MediaItem[]> {
  return (await backendContext.firestore.doc(`studentProfiles/${studentId}`).get()).get('media');
}

/** Holds the upload at 40 % until the returned function is called. */
async function startPausedUpload({ uploadSpy, uploadFile }: Awaited<ReturnType<typeof openGallery>>) {
  let resumeUpload!: () => void;
  uploadSpy.mockImplementation(async (file, kind, options) => {
    options.onProgress?.(0.4);
    await new Promise<void>((resolve) => (resumeUpload = resolve));
    return uploadFile(file, kind, options);
  });
  await addFromLibrary(createImageAsset());
  await screen.findByRole('button', { name: 'Uploading, 40%' });
  return resumeUpload;
}

async function startFailingUpload() {
  const gallery = await openGallery();
  gallery.uploadSpy.mockRejectedValue(new DomainError('upload_failed', 'storage is set to fail'));
  await addFromLibrary(createImageAsset());
  await screen.findByRole('button', { name: 'Upload failed' });
  return gallery;
}

describe('adding', () => {
  it('attaches every file of one selection', async () => {
    await openGallery();

    await addFromLibrary(
      createImageAsset(),
      createImageAsset(),
      createImageAsset(),
      createVideoAsset(60_000),
    );

    expect(await screen.findByText('3 of 10 photos · 1 of 3 videos')).toBeOnTheScreen();
  });

  it('refuses the video of a selection that would be the fourth', async () => {
    const { uploadSpy } = await openGallery(['video', 'video']);

    await addFromLibrary(createVideoAsset(1_000), createVideoAsset(1_000));

    await screen.findByText('You can add up to 3 videos. Remove one first.');
    await screen.findByText('0 of 10 photos · 3 of 3 videos');
    expect(uploadSpy).toHaveBeenCalledTimes(1);
  });

  it('finishes an upload after the student has left the screen', async () => {
    const gallery = await openGallery();
    const resumeUpload = await startPausedUpload(gallery);
    openUrl('engawa://talk');
    await findSelectedTab(/^Talk/);

    resumeUpload();

    await waitFor(async () => expect(await readGallery(gallery.studentId)).toHaveLength(1));
  });

  it('aborts the transfer on Cancel upload', async () => {
    const gallery = await openGallery();
    await startPausedUpload(gallery);

    await pressButton('Uploading, 40%');
    await pressButton('Cancel upload');

    expect(gallery.uploadSpy.mock.lastCall![2].signal?.aborted).toBe(true);
  });

  it('offers Settings when the camera permission is denied', async () => {
    const settingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await openGallery();

    await pressButton('Add a photo or video');
    await pressButton('Take a photo');
    await confirmAction('Camera access is off', 'Open Settings');

    await waitFor(() => expect(settingsSpy).toHaveBeenCalled());
  });

  it('is disabled offline', async () => {
    await openGallery();
    await screen.findByText('0 of 10 photos · 0 of 3 videos');

    setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Add a photo or video' })).toBeDisabled();
  });
});

describe('a failing upload', () => {
  it('is retried 3 times, then reported once', async () => {
    const { uploadSpy, recordError } = await startFailingUpload();

    expect([uploadSpy.mock.calls.length, recordError.mock.calls.length]).toEqual([4, 1]);
  });

  it('is attached by Retry', async () => {
    const { uploadSpy } = await startFailingUpload();
    uploadSpy.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('is discarded by Remove', async () => {
    await startFailingUpload();

    await pressButton('Upload failed');
    await pressButton('Remove');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Upload failed' })).toBeNull());
  });
});

describe('an item', () => {
  it.each([
    ['Photo 3', 'Show first', [2, 0, 1]],
    ['Photo 3', 'Move earlier', [0, 2, 1]],
    ['Photo 1', 'Move later', [1, 0, 2]],
  ])('%s is reordered by %s', async (itemLabel, actionLabel, expectedOrder) => {
    const { studentId, media } = await openGallery(['image', 'image', 'image']);

    await pressButton(itemLabel);
    await pressButton(actionLabel);

    await waitFor(async () =>
      expect(await readGallery(studentId)).toEqual(expectedOrder.map((index) => media[index])),
    );
  });

  it('is deleted together with its file', async () => {
    const { studentId } = await openGallery();
    await addFromLibrary(createImageAsset());

    await pressButton('Photo 1');
    await pressButton('Delete');
    await confirmAction('Delete this photo?', 'Delete');
    await screen.findByText('Deleted');

    expect([await readGallery(studentId), await listStudentFiles(studentId)]).toEqual([[], []]);
  });

  it('opens in the viewer at its own position', async () => {
    await openGallery(['image', 'video']);

    await pressButton('Video 2');
    await pressButton('View full screen');

    expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Video')).toBeOnTheScreen();
  });
});
