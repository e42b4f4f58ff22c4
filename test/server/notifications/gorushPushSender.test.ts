import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGorushPushSender } from '../../../functions/src/adapters/createGorushPushSender';
import { listDeviceTokens } from '../../../functions/src/notifications/listDeviceTokens';
import { createTestContext } from '../../support/createTestContext';

const LINK = 'engawa://offers';

function buildResponder(logs: { token: string; error: string }[]) {
  const entries = logs.map((log) => ({
    type: 'failed-push',
    platform: 'ios',
    message: '(message redacted)',
    ...log,
  }));
  return (response: ServerResponse) =>
    response.end(JSON.stringify({ success: 'ok', counts: 2, logs: entries }));
}

/** Starts a mock gateway on loopback, and gives the user `member` one device of each platform. */
async function setUp(
  respond: (response: ServerResponse) => unknown = buildResponder([]),
  timeoutMs = 30_000,
) {
  const requests: { path?: string; authorization?: string; body: unknown }[] = [];
  const server = createServer((request, response) => {
    void json(request).then((body) => {
      requests.push({ path: request.url, authorization: request.headers.authorization, body });
      respond(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { firestore } = createTestContext();
  for (const platform of ['ios', 'android']) {
    const token = `${platform}-token`;
    await firestore
      .doc(`deviceTokens/${token}`)
      .set({ token, platform, userId: 'member', registeredAt: new Date() });
  }
  const sender = createGorushPushSender(firestore, {
    pushUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/push`,
    accessToken: 'secret',
    iosBundleId: 'example.engawa',
    timeoutMs,
  });
  return {
    requests,
    sendPush: (userId = 'member') => sender.send(userId, 'Title', 'Body', { url: LINK, badgeCount: 3 }),
    listTokens: async () => (await listDeviceTokens(firestore, 'member')).map(({ token }) => token),
  };
}

describe('createGorushPushSender', () => {
  it("posts one request, with each platform's fields for its device", async () => {
    const { requests, sendPush } = await setUp();

    await sendPush();

    const content = {
      title: 'Title',
      message: 'Body',
      priority: 'high',
      sound: 'default',
      data: { body: { url: LINK } },
    };
    const notifications = [
      {
        ...content,
        tokens: ['android-token'],
        platform: 2,
        android: { notification: { channel_id: 'default' } },
      },
      {
        ...content,
        tokens: ['ios-token'],
        platform: 1,
        topic: 'example.engawa',
        push_type: 'alert',
        badge: 3,
        'thread-id': LINK,
      },
    ];
    expect(requests).toEqual([
      { path: '/api/push', authorization: 'Bearer secret', body: { notifications } },
    ]);
  });

  it('posts nothing for a user without a device', async () => {
    const { requests, sendPush } = await setUp();

    await sendPush('other-member');

    expect(requests).toEqual([]);
  });

  it.each([
    { token: 'ios-token', error: 'Unregistered', expectedTokens: ['android-token'] },
    { token: 'android-token', error: 'NotRegistered', expectedTokens: ['ios-token'] },
    { token: 'android-token', error: 'Requested entity was not found.', expectedTokens: ['ios-token'] },
  ])('drops a token that is reported as $error', async ({ token, error, expectedTokens }) => {
    const { sendPush, listTokens } = await setUp(buildResponder([{ token, error }]));

    await sendPush();

    expect(await listTokens()).toEqual(expectedTokens);
  });

  it.each(['BadDeviceToken', 'TooManyRequests', 'SenderId mismatch'])(
    'rejects and keeps the token on %s',
    async (error) => {
      const { sendPush, listTokens } = await setUp(buildResponder([{ token: 'ios-token', error }]));

      await expect(sendPush()).rejects.toThrow(error);

      expect(await listTokens()).toHaveLength(2);
    },
  );

  it('rejects with the status of a refused request', async () => {
    const { sendPush } = await setUp((response) => response.writeHead(401).end());

    await expect(sendPush()).rejects.toThrow('status 401');
  });

  it('rejects when the gateway does not respond within timeoutMs', async () => {
    const { sendPush } = await setUp(() => undefined, 1);

    await expect(sendPush()).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
