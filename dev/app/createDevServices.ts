import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createDevicePersistence } from '../../mobile/src/data/auth/createDevicePersistence';
import { createPhoneServices } from '../../mobile/src/services/createPhoneServices';
import type { Services } from '../../mobile/src/services/Services';
import type { BackendConfig } from '../backend/backendConfig';
import type { DevServerClient } from '../server/devServerClient';
import { createEmulatorBackend } from './createEmulatorBackend';
import { DEV_OPERATOR_CONFIG } from './devOperatorConfig';

/** Replaces the services whose phone implementation does not work in a browser. */
function createBrowserStandIns(_devServer: DevServerClient): Partial<Services> {
  return {};
}

export function createDevServices(backendConfig: BackendConfig, devServer: DevServerClient): Services {
  const isBrowser = Platform.OS === 'web';
  const persistence = isBrowser ? browserLocalPersistence : createDevicePersistence(AsyncStorage);
  return {
    ...createPhoneServices(createEmulatorBackend(backendConfig, persistence)),
    config: DEV_OPERATOR_CONFIG,
    crashReporter: { record: (error) => console.error(error) },
    ...(isBrowser && createBrowserStandIns(devServer)),
  };
}
