import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

// Only firebase's React Native build exports this function, and its default types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the login across restarts on a phone. */
export function createDevicePersistence(storage: ReactNativeAsyncStorage): Persistence {
  return getReactNativePersistence({
    getItem: (key) => storage.getItem(key),
    // A full storage would fail the SDK's test write at launch, and log the user out with their drafts.
    setItem: (key, value) => storage.setItem(key, value).catch(() => undefined),
    removeItem: (key) => storage.removeItem(key),
  });
}
