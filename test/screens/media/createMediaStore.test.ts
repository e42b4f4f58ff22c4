import { range } from 'es-toolkit';
import type { Backend } from '../../../mobile/src/data/backend';
import { callFunction } from '../../../mobile/src/data/callFunction';
import { createMediaStore } from '../../../mobile/src/data/media/createMediaStore';
import type { MediaFile } from '../../../mobile/src/services/media/MediaStore';

jest.mock('../../../mobile/src/data/callFunction');

const callFunctionMock = callFunction as jest.Mock;
const sendFile = jest.fn();
const mediaStore = createMediaStore({} as Backend, sendFile);

describe('urlFor', () => {
  beforeEach(() => {
    callFunctionMock
      .mockReset()
      .mockImplementation((_backend, _name, { storageKeys }: { storageKeys: string[] }) => {
        const readableKeys = storageKeys.filter((key) => key !== 'private');
        return Promise.resolve({
          urlsByKey: Object.fromEntries(readableKeys.map((key) => [key, `url of ${key}`])),
        });
      });
  });

  function listBatchSizes() {
    return callFunctionMock.mock.calls.map(([, , request]) => request.storageKeys.length);
  }

  it.each([
    [20, [20]],
    [51, [50, 1]],
  ])('signs %i keys of one tick in batches of %j', async (keyCount, expectedSizes) => {
    await Promise.all(range(keyCount).map((index) => mediaStore.urlFor(String(index))));

    expect(listBatchSizes()).toEqual(expectedSizes);
  });

  it('starts a new batch on a later tick', async () => {
    await mediaStore.urlFor('first');

    expect(await mediaStore.urlFor('second')).toBe('url of second');
  });

  it('rejects only the key that the server omits', async () => {
    const results = await Promise.allSettled([mediaStore.urlFor('private'), mediaStore.urlFor('public')]);

    expect(results).toMatchObject([{ reason: { reason: 'forbidden' } }, { value: 'url of public' }]);
  });
});

describe('upload', () => {
  const FILE: MediaFile = {
    uri: 'file:///a',
    kind: 'image',
    contentType: 'image/jpeg',
    sizeBytes: 1,
    durationSec: null,
  };

  function uploadFile() {
    callFunctionMock.mockResolvedValue({
      storageKey: 'key',
      uploadUrl: 'https://storage.test/?signature=secret',
    });
    return mediaStore.upload(FILE, 'image', { owner: { type: 'students', id: 'student' } });
  }

  it('fails when the storage refuses the file', async () => {
    sendFile.mockResolvedValue(403);

    await expect(uploadFile()).rejects.toMatchObject({ reason: 'upload_failed' });
  });

  it('keeps the signed URL out of the error of a failed transfer', async () => {
    sendFile.mockRejectedValue(new Error('timeout on https://storage.test/?signature=secret'));

    await expect(uploadFile()).rejects.toMatchObject({ message: expect.not.stringContaining('secret') });
  });
});
