import type { BackendConfig } from '../backend/backendConfig';

export interface LaunchSettings {
  backendConfig: BackendConfig;
  /** Launches with this user logged in. */
  userId?: string;
  hasDevBar: boolean;
  /** The text size to simulate in the browser: 2 is 200 %. */
  fontScale?: number;
}

declare global {
  /** Set by the browser tests before the page loads, so that one build serves every test. */
  var engawaLaunchSettings: LaunchSettings | undefined;
}

export function getLaunchSettings(): LaunchSettings {
  if (globalThis.engawaLaunchSettings) return globalThis.engawaLaunchSettings;
  const serializedConfig: unknown = process.env.EXPO_PUBLIC_BACKEND_CONFIG;
  if (typeof serializedConfig !== 'string') {
    throw new Error('EXPO_PUBLIC_BACKEND_CONFIG is not set: start the app with `npm run dev`');
  }
  return { backendConfig: JSON.parse(serializedConfig) as BackendConfig, hasDevBar: true };
}
