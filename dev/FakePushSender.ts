import type { PushSender } from '../functions/src/adapters/PushSender';
import type { DevServerClient } from './server/devServerClient';

/** Records every send, whether or not the user has registered a device. */
export function createFakePushSender(devServer: DevServerClient): PushSender {
  return {
    send: (userId, title, body, options) => devServer.recordPush({ userId, title, body, ...options }),
  };
}
