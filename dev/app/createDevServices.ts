import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createDevicePersistence } from '../../mobile/src/data/auth/createDevicePersistence';
import type { Backend } from '../../mobile/src/data/backend';
import { createPhoneServices } from '../../mobile/src/services/createPhoneServices';
import type { Services } from '../../mobile/src/services/Services';
import type { BackendConfig } from '../backend/backendConfig';
import { browserNotifier, presentBrowserNotification } from '../notifications/browserNotifier';
import { createFakePushRegistrar } from '../notifications/createFakePushRegistrar';
import { presentLocalNotification } from '../notifications/presentLocalNotification';
import { createBrowserHtmlPreview } from '../resumePdf/createBrowserHtmlPreview';
import { createBrowserPdfPrinter } from '../resumePdf/createBrowserPdfPrinter';
import type { DevServerClient } from '../server/devServerClient';
import { createEmulatorBackend } from './createEmulatorBackend';
import { DEV_OPERATOR_CONFIG } from './devOperatorConfig';

/** Replaces the services whose phone implementation does not work in a browser. */
function createBrowserStandIns(backend: Backend, devServer: DevServerClient): Partial<Services> {
  return {
    HtmlPreview: createBrowserHtmlPreview(devServer.baseUrl),
    notifier: browserNotifier,
    pdfPrinter: createBrowserPdfPrinter(devServer),
    pushRegistrar: createFakePushRegistrar(backend, devServer, presentBrowserNotification),
  };
}

export function createDevServices(backendConfig: BackendConfig, devServer: DevServerClient): Services {
  const isBrowser = Platform.OS === 'web';
  const persistence = isBrowser ? browserLocalPersistence : createDevicePersistence(AsyncStorage);
  const backend = createEmulatorBackend(backendConfig, persistence);
  return {
    ...createPhoneServices(backend),
    config: DEV_OPERATOR_CONFIG,
    crashReporter: { record: (error) => console.error(error) },
    pushRegistrar: createFakePushRegistrar(backend, devServer, presentLocalNotification),
    ...(isBrowser && createBrowserStandIns(backend, devServer)),
  };
}
