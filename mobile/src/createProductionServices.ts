import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createBackend } from './data/backend';
import { createDevicePersistence } from './data/auth/createDevicePersistence';
import { createPhoneServices } from './services/createPhoneServices';
import { expoPushRegistrar } from './services/notifications/expoPushRegistrar';
import type { Services } from './services/Services';

function requireSetting(name: string, value: unknown): string {
  if (typeof value !== 'string' || value === '') throw new Error(`setting ${name} is missing`);
  return value;
}

export function createProductionServices(): Services {
  // Expo inlines an EXPO_PUBLIC_ variable only where it is read by its full name.
  const backend = createBackend({
    options: {
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
    },
    persistence: createDevicePersistence(AsyncStorage),
  });
  return {
    ...createPhoneServices(backend),
    config: {
      operatorName: requireSetting('EXPO_PUBLIC_OPERATOR_NAME', process.env.EXPO_PUBLIC_OPERATOR_NAME),
      operatorContact: requireSetting(
        'EXPO_PUBLIC_OPERATOR_CONTACT',
        process.env.EXPO_PUBLIC_OPERATOR_CONTACT,
      ),
      webUrl: requireSetting('EXPO_PUBLIC_WEB_URL', process.env.EXPO_PUBLIC_WEB_URL),
    },
    pushRegistrar: expoPushRegistrar,
    crashReporter: { record: (error) => void recordError(getCrashlytics(), error) },
  };
}
