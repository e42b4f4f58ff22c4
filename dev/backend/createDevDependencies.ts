import type { App } from 'firebase-admin/app';
import type { ServerConfig, ServerDependencies } from '../../functions/src/runtime/ServerContext';
import { createFakeObjectStorage } from '../FakeObjectStorage';
import { createFakePushSender } from '../FakePushSender';
import { createFakeSmsSender } from '../FakeSmsSender';
import { createDevServerClient } from '../server/devServerClient';
import { DEV_OPERATOR } from './operatorConfig';

export const DEV_SERVER_CONFIG: ServerConfig = {
  hashSecret: 'development-hash-secret',
  ...DEV_OPERATOR,
};

export function createDevDependencies(firebaseApp: App, devServerUrl: string): ServerDependencies {
  const devServer = createDevServerClient(devServerUrl);
  return {
    firebaseApp,
    smsSender: createFakeSmsSender(devServer),
    pushSender: createFakePushSender(devServer),
    objectStorage: createFakeObjectStorage(devServer),
    config: DEV_SERVER_CONFIG,
    secretNames: [],
  };
}
