import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { ObjectStorage, StoredObject } from './ObjectStorage';

export interface S3Settings {
  /** The bucket's address: `https://<bucket>.s3.<region>.amazonaws.com`, or `https://<host>/<bucket>`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Covers a request and its retries. */
const REQUEST_TIMEOUT_MS = 20_000;
const MAX_RETRY_COUNT = 2;
/** S3 checks the expiry when a request starts, so a slow upload can take longer than this. */
const UPLOAD_URL_LIFETIME_SECONDS = 600;

const listingParser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'Contents' });
const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

/** Works with any server that speaks the S3 protocol with Signature Version 4. */
export function createS3ObjectStorage({ bucketUrl, ...credentials }: S3Settings): ObjectStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: MAX_RETRY_COUNT });

  function buildUrl(key: string, parameters: Record<string, string> = {}): string {
    const url = new URL(`${bucketUrl.replace(/\/$/, '')}/${key}`);
    url.search = new URLSearchParams(parameters).toString();
    return url.href;
  }

  async function signUrl(key: string, lifetimeSeconds: number, init: RequestInit): Promise<string> {
    const url = buildUrl(key, { 'X-Amz-Expires': String(lifetimeSeconds) });
    // Without allHeaders, aws4fetch leaves Content-Type and Content-Length out of the signature.
    const request = await client.sign(url, { ...init, aws: { signQuery: true, allHeaders: true } });
    return request.url;
  }

  async function sendRequest(method: string, url: string): Promise<string> {
    const response = await client.fetch(url, { method, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const body = await response.text();
    if (!response.ok) throw new Error(`S3 ${method} ${url} returned status ${response.status}`);
    return body;
  }

  async function listObjects(keyPrefix: string, continuationToken?: string): Promise<StoredObject[]> {
    const url = buildUrl('', {
      'list-type': '2',
      prefix: keyPrefix,
      ...(continuationToken && { 'continuation-token': continuationToken }),
    });
    const page = listingSchema.parse(listingParser.parse(await sendRequest('GET', url))).ListBucketResult;
    const objects = page.Contents.map((entry) => ({
      key: entry.Key,
      modifiedAt: Date.parse(entry.LastModified),
    }));
    if (!page.NextContinuationToken) return objects;
    return objects.concat(await listObjects(keyPrefix, page.NextContinuationToken));
  }

  return {
    signUploadUrl: (key, contentType, sizeBytes) =>
      signUrl(key, UPLOAD_URL_LIFETIME_SECONDS, {
        method: 'PUT',
        headers: { 'Content-Type': contentType, 'Content-Length': String(sizeBytes) },
      }),
    signDownloadUrl: (key, lifetimeSeconds) => signUrl(key, lifetimeSeconds, { method: 'GET' }),
    listObjects: (keyPrefix) => listObjects(keyPrefix),
    async deleteObject(key) {
      await sendRequest('DELETE', buildUrl(key));
    },
  };
}
