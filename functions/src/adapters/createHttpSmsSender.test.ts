import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createHttpSmsSender } from './createHttpSmsSender';

async function createSenderWithGateway(handleRequest: RequestListener, timeoutMs?: number) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const gatewayUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/sms`;
  return createHttpSmsSender({ gatewayUrl, accessToken: 'token', timeoutMs });
}

it('posts the number and text with the access token', async () => {
  const requests: unknown[] = [];
  const smsSender = await createSenderWithGateway((request, response) => {
    void json(request).then((body) => {
      requests.push({ method: request.method, authorization: request.headers.authorization, body });
      response.writeHead(202).end();
    });
  });

  await smsSender.send('+819012345678', '認証コード: 012345');

  expect(requests).toEqual([
    {
      method: 'POST',
      authorization: 'Bearer token',
      body: { to: '+819012345678', text: '認証コード: 012345' },
    },
  ]);
});

it("rejects with the gateway's status and nothing of its body", async () => {
  const smsSender = await createSenderWithGateway((_request, response) =>
    response.writeHead(400).end('+819012345678 is unreachable'),
  );

  await expect(smsSender.send('+819012345678', 'text')).rejects.toThrow(
    /^SMS gateway responded with status 400, expected 2xx$/,
  );
});

it('rejects when the gateway does not answer within timeoutMs', async () => {
  const smsSender = await createSenderWithGateway(() => undefined, 50);

  await expect(smsSender.send('+819012345678', 'text')).rejects.toMatchObject({ name: 'TimeoutError' });
});
