import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

// Only firebase's React Native build exports this function, and its default types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the login across restarts on a phone. */
export function createDevicePersistence(storage: ReactNativeAsyncStorage): Persistence {
  return getReactNativePersistence(storage);
}
