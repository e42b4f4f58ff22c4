import { createHmac, randomBytes } from 'node:crypto';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { storageKeySchema } from '@engawa/core';
import { serveStatic } from '@hono/node-server/serve-static';
import { type Context, Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { StoredObject } from '../../functions/src/adapters/ObjectStorage';
import { createFaultMiddleware } from './createFaultMiddleware';
import type { Faults, ObjectRequest } from './devServerClient';

const OBJECT_ROUTE = '/storage/objects/:key{.+}';
const SIGNING_SECRET = randomBytes(32);

function signStorageRequest(request: ObjectRequest, expiresAt: number): string {
  const uploadFields = request.method === 'PUT' ? [request.contentType, request.sizeBytes] : [];
  const payload = JSON.stringify([request.method, request.key, expiresAt, ...uploadFields]);
  return createHmac('sha256', SIGNING_SECRET).update(payload).digest('hex');
}

function requireSignature(context: Context, request: ObjectRequest): void {
  const expiresAt = Number(context.req.query('expiresAt'));
  if (context.req.query('signature') !== signStorageRequest(request, expiresAt) || expiresAt <= Date.now()) {
    throw new HTTPException(403, { message: `signature for ${request.key} is invalid or expired` });
  }
}

function requireKey(context: Context): string {
  const result = storageKeySchema.safeParse(context.req.param('key'));
  if (!result.success) throw new HTTPException(400, { message: 'key is not a valid storage key' });
  return result.data;
}

async function listObjects(directory: string, keyPrefix: string): Promise<StoredObject[]> {
  await mkdir(directory, { recursive: true });
  const keys = (await readdir(directory, { recursive: true })).filter(
    (key) => key.startsWith(keyPrefix) && storageKeySchema.safeParse(key).success,
  );
  return Promise.all(
    keys.map(async (key) => ({ key, modifiedAt: (await stat(path.join(directory, key))).mtime.getTime() })),
  );
}

/** An object store with S3's presigned-URL behaviour, on the files in `directory`. */
export function createStorageRoutes(faults: Faults, directory: string, baseUrl: string): Hono {
  const applyFault = createFaultMiddleware(faults, 'storage');
  return new Hono()
    .post('/storage/urls', async (context) => {
      const { request, lifetimeSeconds } = await context.req.json<{
        request: ObjectRequest;
        lifetimeSeconds: number;
      }>();
      const expiresAt = Date.now() + lifetimeSeconds * 1000;
      const query = `expiresAt=${expiresAt}&signature=${signStorageRequest(request, expiresAt)}`;
      return context.json(`${baseUrl}/storage/objects/${request.key}?${query}`);
    })
    .get('/storage/objects', applyFault, async (context) =>
      context.json(await listObjects(directory, context.req.query('prefix') ?? '')),
    )
    .get(OBJECT_ROUTE, applyFault, (context, next) => {
      const key = requireKey(context);
      requireSignature(context, { method: 'GET', key });
      return serveStatic({ path: path.join(directory, key) })(context, next);
    })
    .put(OBJECT_ROUTE, applyFault, async (context) => {
      const key = requireKey(context);
      const content = await context.req.arrayBuffer();
      const contentType = context.req.header('content-type') ?? '';
      requireSignature(context, { method: 'PUT', key, contentType, sizeBytes: content.byteLength });
      const filePath = path.join(directory, key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, Buffer.from(content));
      return context.body(null);
    })
    .delete(OBJECT_ROUTE, applyFault, async (context) => {
      await rm(path.join(directory, requireKey(context)), { force: true });
      return context.json(null);
    });
}
