import { requestCode } from '@engawa/functions/src/auth/requestCode';
import { verifyCode } from '@engawa/functions/src/auth/verifyCode';
import { handleMessageCreated } from '@engawa/functions/src/chat/handleMessageCreated';
import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, it, vi } from 'vitest';
import { receiveCode } from '../support/auth';
import { buildWrongCode } from '../support/buildWrongCode';
import { createChat, createMessage } from '../support/chat';
import { buildCaller, createTestContext } from '../support/createTestContext';

vi.mock('firebase-functions/logger');

const PHONE = '+819012345678';
const MESSAGE_TEXT = 'My grades are not good';

beforeEach(() => void vi.clearAllMocks());

function readLogs() {
  const calls = [logger.error, logger.warn, logger.info, logger.log].flatMap(
    (log) => vi.mocked(log).mock.calls,
  );
  return JSON.stringify(calls, (_key, value) => (value instanceof Error ? value.stack : value));
}

it('logs an SMS failure without the number or the code that the gateway quotes', async () => {
  const context = createTestContext();
  context.smsSender.send = (phone, text) => Promise.reject(new Error(`cannot send "${text}" to ${phone}`));

  await requestCode(context, buildCaller(null), { phone: PHONE, language: 'en' }).catch(() => undefined);

  expect(readLogs()).toContain('SmsSender.send failed');
  expect(readLogs()).not.toMatch(/\d{6}/);
});

it('refuses a wrong code with an error that holds neither code nor the number', async () => {
  const context = createTestContext();
  const code = buildWrongCode(await receiveCode(context, PHONE));

  const error = await verifyCode(context, buildCaller(null), {
    phone: PHONE,
    code,
    requestId: 'request',
  }).catch((thrown) => thrown);

  expect(error.reason).toBe('code_mismatch');
  expect(`${error.message} ${readLogs()}`).not.toMatch(/\d{6}/);
});

it('logs a push failure without the message text that the gateway quotes', async () => {
  const context = createTestContext();
  context.pushSender.send = (_userId, _title, body) => Promise.reject(new Error(`cannot push "${body}"`));
  const { thread, student } = await createChat(context);
  const message = await createMessage(context, thread, student, { body: MESSAGE_TEXT });

  await handleMessageCreated(context, thread.id, message.id);

  expect(readLogs()).toContain('Failed to send a notification');
  expect(readLogs()).not.toContain(MESSAGE_TEXT);
});

it('logs a malformed message without its text', async () => {
  const context = createTestContext();
  const { thread, student } = await createChat(context);
  const message = await createMessage(context, thread, student, { body: MESSAGE_TEXT.repeat(500) });

  await handleMessageCreated(context, thread.id, message.id);

  expect(readLogs()).toContain('Skipped a malformed document');
  expect(readLogs()).not.toContain(MESSAGE_TEXT);
});
