import { DomainError } from '@engawa/core';
import { screen, waitFor } from '@testing-library/react-native';
import type { MediaPicker } from '../../../mobile/src/services/media/MediaPicker';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, readThread } from '../../support/chat';
import { generateStorageKey } from '../../support/media';
import { openChat } from './chatSteps';

const mediaPicker: MediaPicker = {
  requestCameraPermission: () => Promise.resolve(true),
  pickAssets: () =>
    Promise.resolve([
      { kind: 'image', uri: 'file:///photo.jpg', contentType: 'image/jpeg', durationSec: null },
    ]),
  shrinkImage: (image) => Promise.resolve(image),
  getFileSize: () => Promise.resolve(1_000),
};

async function sendPhotoWhileUploadsFail() {
  const { student, thread } = await createChat(backendContext);
  const upload = jest.fn().mockRejectedValue(new DomainError('upload_failed', 'PUT got 500'));
  const mediaStore = {
    upload,
    urlFor: jest.fn().mockResolvedValue('https://storage.test/photo.jpg'),
    remove: jest.fn(),
  };
  const messageList = await openChat(student.id, thread.id, { services: { mediaPicker, mediaStore } });
  await pressButton('Send a photo');
  await pressButton('Choose from library');
  await messageList.findByText('Not sent');
  return { thread, upload };
}

describe('a photo whose upload fails', () => {
  it('stays in the chat, with the cause', async () => {
    await sendPhotoWhileUploadsFail();

    expect(screen.getByLabelText('Open photo')).toBeOnTheScreen();
    expect(screen.getByText("The upload didn't finish. Please try again.")).toBeOnTheScreen();
  });

  it('is delivered on Try again', async () => {
    const { thread, upload } = await sendPhotoWhileUploadsFail();
    upload.mockResolvedValue(generateStorageKey('threads', thread.id));

    await pressButton('Try again');

    await waitFor(async () =>
      expect((await readThread(backendContext, thread.id)).lastMessage?.kind).toBe('image'),
    );
  });
});
