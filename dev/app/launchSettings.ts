import type { BackendConfig } from '../backend/backendConfig';

export interface LaunchSettings {
  backendConfig: BackendConfig;
  /** Launches with this user logged in. */
  userId?: string;
  hasDevBar: boolean;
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
