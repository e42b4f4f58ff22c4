import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { Linking } from 'react-native';
import { createEmulatorBackend } from '../../dev/app/createEmulatorBackend';
import { restoreLogin } from '../../dev/app/restoreLogin';
import { buildOperatorConfig } from '../../dev/backend/operatorConfig';
import { App } from '../../mobile/src/App';
import { createDevicePersistence } from '../../mobile/src/data/auth/createDevicePersistence';
import { createPhoneServices } from '../../mobile/src/services/createPhoneServices';
import type { Services } from '../../mobile/src/services/Services';
import { resetAccountStores } from '../../mobile/src/stores/createPersistedStore';
import { noOpCrashReporter } from './noOpCrashReporter';
import { createFakeNotifier, createTestPushRegistrar } from './notifications';
import { recoverFromCorruptStream } from './recoverFromCorruptStream';
import { devServer, TEST_BACKEND } from './testBackend';

interface LaunchOptions {
  /** Launches as a device on which this user is logged in. */
  userId?: string;
  /** Replaces single services. The others are the phone's, on jest-expo's native module mocks. */
  services?: Partial<Services>;
  /** The deep link that launches the app, such as `engawa://offers`. */
  url?: string;
  /** The project of a `createTestContext()`, for data on which no trigger should run. It has no callables. */
  projectId?: string;
}

let runningApp: { services: Services; unmount: () => void } | undefined;

async function closeApp() {
  if (!runningApp) return;
  const { services, unmount } = runningApp;
  runningApp = undefined;
  unmount();
  await deleteApp(services.backend.auth.app);
}

afterEach(closeApp);
recoverFromCorruptStream(() => (runningApp ? [runningApp.services.backend.firestore] : []));

async function prepareLaunch({
  userId,
  services: serviceOverrides,
  url,
  projectId = TEST_BACKEND.projectId,
}: LaunchOptions) {
  const backend = createEmulatorBackend(
    { ...TEST_BACKEND, projectId },
    createDevicePersistence(AsyncStorage),
  );
  const services: Services = {
    ...createPhoneServices(backend),
    config: buildOperatorConfig(TEST_BACKEND),
    crashReporter: noOpCrashReporter,
    notifier: createFakeNotifier(),
    pushRegistrar: createTestPushRegistrar(),
    ...serviceOverrides,
  };
  if (userId) await restoreLogin(backend, devServer, userId);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
  jest.mocked(Linking.addEventListener).mockClear();
  return services;
}

function mountApp(services: Services) {
  // Listeners update the app whenever the emulators answer, which cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  runningApp = { services, unmount: render(<App services={services} />).unmount };
  return services;
}

/** Closes the running app and launches it again with what the device has stored, the login included. */
export async function restartApp(options: LaunchOptions = {}) {
  await closeApp();
  return mountApp(await prepareLaunch(options));
}

/** Launches the real app on an empty device, against the test backend, and returns its services. */
export async function renderApp(options: LaunchOptions = {}) {
  await closeApp();
  resetAccountStores();
  await AsyncStorage.clear();
  const services = await prepareLaunch(options);
  // Saving the query cache is throttled, so the previous app's last save can land after the clear above.
  await AsyncStorage.removeItem('engawa.queries');
  return mountApp(services);
}

/** Delivers a deep link to the running app. */
export function openUrl(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
}
