import { once } from 'node:events';
import path from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { getAuth } from 'firebase-admin/auth';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { type BackendConfig, getDevServerUrl, getListenHost } from '../backend/backendConfig';
import { createAdminApp } from '../backend/createAdminApp';
import { getDataDirectory, WEB_BUILD_DIRECTORY } from '../backend/paths';
import { createFontRoutes } from './createFontRoutes';
import { createInboxRoutes } from './createInboxRoutes';
import { createStorageRoutes } from './createStorageRoutes';
import type { Faults, SmsRecord } from './devServerClient';
import { printPdf } from './printPdf';

function createApp(config: BackendConfig): Hono {
  const baseUrl = getDevServerUrl(config);
  const auth = getAuth(createAdminApp(config));
  const faults: Faults = { sms: 'normal', push: 'normal', storage: 'normal' };
  const logSms = ({ phone, text }: SmsRecord): void => {
    if (config.name === 'dev') console.log(`SMS to ${phone}: ${text}`);
  };

  return new Hono()
    .use(cors())
    .route('/', createInboxRoutes(faults, logSms))
    .route('/', createStorageRoutes(faults, path.join(getDataDirectory(config.name), 'objects'), baseUrl))
    .route('/', createFontRoutes())
    .get('/faults', (context) => context.json(faults))
    .patch('/faults', async (context) => {
      Object.assign(faults, await context.req.json<Partial<Faults>>());
      return context.json(null);
    })
    .post('/custom-tokens/:userId', async (context) =>
      context.json(await auth.createCustomToken(context.req.param('userId'))),
    )
    .post('/pdf', async (context) => {
      const { html } = await context.req.json<{ html: string }>();
      return context.body(await printPdf(html, baseUrl), 200, { 'content-type': 'application/pdf' });
    })
    .use('/_expo/static/*', (context, next) => {
      // These file names contain a hash of their content.
      context.header('cache-control', 'max-age=31536000, immutable');
      return next();
    })
    .get('*', (context, next) => {
      // The browser tests' build of the app, in which every page is index.html.
      const filePath = path.extname(context.req.path) ? undefined : 'index.html';
      return serveStatic({ root: WEB_BUILD_DIRECTORY, path: filePath })(context, next);
    });
}

/** Holds the state of the fakes, because the app and the emulated functions share no memory. */
export async function startDevServer(config: BackendConfig): Promise<void> {
  const { fetch } = createApp(config);
  await once(serve({ fetch, hostname: getListenHost(config), port: config.ports.devServer }), 'listening');
}
