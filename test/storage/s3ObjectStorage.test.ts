import { randomUUID } from 'node:crypto';
import { forEachAsync, range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createS3ObjectStorage } from '../../functions/src/adapters/createS3ObjectStorage';

const environment = z
  .object({
    S3_BUCKET_URL: z.url(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .parse(process.env);
const settings = {
  bucketUrl: environment.S3_BUCKET_URL,
  region: environment.S3_REGION,
  accessKeyId: environment.S3_ACCESS_KEY_ID,
  secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
};
const storage = createS3ObjectStorage(settings);

const CONTENT = 'image bytes';
const S3_PAGE_SIZE = 1_000;
const CONCURRENCY = { concurrency: 16 };

let keyPrefix: string;
let key: string;

beforeEach(() => {
  keyPrefix = `contract-test/${randomUUID()}/`;
  key = `${keyPrefix}photo.jpg`;
});

afterEach(async () => {
  const objects = await storage.listObjects(keyPrefix);
  await forEachAsync(objects, (object) => storage.deleteObject(object.key), CONCURRENCY);
});

function signUpload(objectKey: string) {
  return storage.signUploadUrl(objectKey, 'image/jpeg', CONTENT.length);
}

function sendUpload(url: string, { contentType = 'image/jpeg', body = CONTENT } = {}) {
  return fetch(url, { method: 'PUT', headers: { 'Content-Type': contentType }, body });
}

async function storeObject(objectKey: string) {
  expect((await sendUpload(await signUpload(objectKey))).status).toBe(200);
}

describe('signUploadUrl', () => {
  it.each([
    ['another content type', { contentType: 'text/html' }],
    ['a larger body', { body: `${CONTENT}!` }],
  ])('is refused with %s', async (_title, upload) => {
    const response = await sendUpload(await signUpload(key), upload);

    expect(response.status).toBe(403);
  });

  it('is refused for another key', async () => {
    const response = await sendUpload((await signUpload(key)).replace('photo.jpg', 'other.jpg'));

    expect(response.status).toBe(403);
  });
});

describe('signDownloadUrl', () => {
  beforeEach(() => storeObject(key));

  it('returns the uploaded content with its type', async () => {
    const response = await fetch(await storage.signDownloadUrl(key, 60));

    expect([await response.text(), response.headers.get('Content-Type')]).toEqual([CONTENT, 'image/jpeg']);
  });

  it('serves a byte range, which video players request', async () => {
    const response = await fetch(await storage.signDownloadUrl(key, 60), { headers: { Range: 'bytes=0-4' } });

    expect([response.status, await response.text()]).toEqual([206, 'image']);
  });

  it('is refused without its signature', async () => {
    const [unsignedUrl] = (await storage.signDownloadUrl(key, 60)).split('?');

    expect((await fetch(unsignedUrl!)).status).toBe(403);
  });

  it('is refused after lifetimeSeconds', async () => {
    const url = await storage.signDownloadUrl(key, 1);

    await expect.poll(async () => (await fetch(url)).status, { timeout: 30_000 }).toBe(403);
  });
});

describe('listObjects', () => {
  it('returns only the keys under keyPrefix, with their modification time', async () => {
    await Promise.all([storeObject(`${keyPrefix}a/1.jpg`), storeObject(`${keyPrefix}ab/1.jpg`)]);

    const objects = await storage.listObjects(`${keyPrefix}a/`);

    expect(objects).toEqual([{ key: `${keyPrefix}a/1.jpg`, modifiedAt: expect.closeTo(Date.now(), -7) }]);
  });

  it('follows continuation tokens past the first page', async () => {
    const objectCount = S3_PAGE_SIZE + 1;
    await forEachAsync(range(objectCount), (index) => storeObject(`${keyPrefix}${index}.jpg`), CONCURRENCY);

    expect(await storage.listObjects(keyPrefix)).toHaveLength(objectCount);
  });

  it('rejects with the status when the secret is wrong', async () => {
    const misconfiguredStorage = createS3ObjectStorage({ ...settings, secretAccessKey: 'wrong' });

    await expect(misconfiguredStorage.listObjects(keyPrefix)).rejects.toThrow('status 403');
  });
});

describe('deleteObject', () => {
  it('removes the object', async () => {
    await storeObject(key);

    await storage.deleteObject(key);

    expect((await fetch(await storage.signDownloadUrl(key, 60))).status).toBe(404);
  });

  it('succeeds when the object does not exist', async () => {
    await expect(storage.deleteObject(key)).resolves.toBeUndefined();
  });
});
