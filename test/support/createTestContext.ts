import { createAdminApp } from '../../dev/backend/createAdminApp';
import { DEV_SERVER_CONFIG } from '../../dev/backend/createDevDependencies';
import type { PushRecord, SmsRecord } from '../../dev/server/devServerClient';
import type { Caller } from '../../functions/src/runtime/createCallable';
import { createServerContext } from '../../functions/src/runtime/ServerContext';
import { generateId } from './builders';
import { TEST_BACKEND } from './testBackend';

/** A context on an empty project of its own, where no trigger runs. Tests call handlers on it directly. */
export function createTestContext() {
  const sentSms: SmsRecord[] = [];
  const sentPushes: PushRecord[] = [];
  /** The modification time of each stored object, in epoch milliseconds, by key. */
  const storedObjects = new Map<string, number>();
  let fixedNow: Date | undefined;

  const context = createServerContext({
    firebaseApp: createAdminApp({ ...TEST_BACKEND, projectId: generateId('demo') }),
    config: DEV_SERVER_CONFIG,
    secretNames: [],
    smsSender: {
      send: (phone, text) => Promise.resolve(void sentSms.push({ phone, text })),
    },
    pushSender: {
      send: (userId, title, body, options) =>
        Promise.resolve(void sentPushes.push({ userId, title, body, ...options })),
    },
    objectStorage: {
      signUploadUrl: (key) => Promise.resolve(`https://storage.test/upload/${key}`),
      signDownloadUrl: (key) => Promise.resolve(`https://storage.test/download/${key}`),
      listObjects: (keyPrefix) =>
        Promise.resolve(
          [...storedObjects]
            .filter(([key]) => key.startsWith(keyPrefix))
            .map(([key, modifiedAt]) => ({ key, modifiedAt })),
        ),
      deleteObject: (key) => Promise.resolve(void storedObjects.delete(key)),
    },
  });

  return {
    ...context,
    sentSms,
    sentPushes,
    storedObjects,
    getNow: () => fixedNow ?? new Date(),
    /** Stops the clock at `now`. Until the first call, it is the system clock. */
    setNow(now: Date | string | number) {
      fixedNow = new Date(now);
    },
  };
}

export type TestContext = ReturnType<typeof createTestContext>;

/** `userId` is null for a guest. */
export function buildCaller(userId: string | null, ipAddress = '192.0.2.1'): Caller {
  return { userId, ipAddress };
}
