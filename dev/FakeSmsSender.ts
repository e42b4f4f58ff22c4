import type { SmsSender } from '../functions/src/adapters/SmsSender';
import type { DevServerClient } from './server/devServerClient';

export function createFakeSmsSender(devServer: DevServerClient): SmsSender {
  return { send: (phone, text) => devServer.recordSms({ phone, text }) };
}
