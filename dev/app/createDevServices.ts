import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createDevicePersistence } from '../../mobile/src/data/auth/createDevicePersistence';
import type { Backend } from '../../mobile/src/data/backend';
import { createMediaStore } from '../../mobile/src/data/media/createMediaStore';
import { createPhoneServices } from '../../mobile/src/services/createPhoneServices';
import type { Services } from '../../mobile/src/services/Services';
import type { BackendConfig } from '../backend/backendConfig';
import { BrowserAnswerEditor } from '../entrySheets/BrowserAnswerEditor';
import { buildOperatorConfig } from '../backend/operatorConfig';
import { createFakeMediaStore } from '../FakeMediaStore';
import { browserFileSharer } from '../media/browserFileSharer';
import { browserMediaPicker } from '../media/browserMediaPicker';
import { sendBrowserFile } from '../media/sendBrowserFile';
import { browserCalendar } from '../meetings/browserCalendar';
import { BrowserDateTimePicker } from '../meetings/BrowserDateTimePicker';
import { browserNotifier, presentBrowserNotification } from '../notifications/browserNotifier';
import { createFakePushRegistrar } from '../notifications/createFakePushRegistrar';
import { presentLocalNotification } from '../notifications/presentLocalNotification';
import { browserQrScanner } from '../qr/browserQrScanner';
import { createBrowserHtmlPreview } from '../resumePdf/createBrowserHtmlPreview';
import { createBrowserPdfPrinter } from '../resumePdf/createBrowserPdfPrinter';
import type { DevServerClient, Faults } from '../server/devServerClient';
import { createEmulatorBackend } from './createEmulatorBackend';

/** Replaces the services whose phone implementation does not work in a browser. */
function createBrowserStandIns(backend: Backend, devServer: DevServerClient): Partial<Services> {
  return {
    calendar: browserCalendar,
    DateTimePicker: BrowserDateTimePicker,
    fileSharer: browserFileSharer,
    AnswerEditor: BrowserAnswerEditor,
    HtmlPreview: createBrowserHtmlPreview(devServer.baseUrl),
    mediaPicker: browserMediaPicker,
    mediaStore: createMediaStore(backend, sendBrowserFile),
    notifier: browserNotifier,
    pdfPrinter: createBrowserPdfPrinter(devServer),
    pushRegistrar: createFakePushRegistrar(backend, devServer, presentBrowserNotification),
    qrScanner: browserQrScanner,
  };
}

export function createDevServices(backendConfig: BackendConfig, devServer: DevServerClient): Services {
  const isBrowser = Platform.OS === 'web';
  const persistence = isBrowser ? browserLocalPersistence : createDevicePersistence(AsyncStorage);
  const backend = createEmulatorBackend(backendConfig, persistence);
  const services: Services = {
    ...createPhoneServices(backend),
    config: buildOperatorConfig(backendConfig),
    crashReporter: { record: (error) => console.error(error) },
    pushRegistrar: createFakePushRegistrar(backend, devServer, presentLocalNotification),
    ...(isBrowser && createBrowserStandIns(backend, devServer)),
  };
  const getStorageFault = async (): Promise<Faults['storage']> => (await devServer.getFaults()).storage;
  return { ...services, mediaStore: createFakeMediaStore(services.mediaStore, getStorageFault) };
}
