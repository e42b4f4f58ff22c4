import path from 'node:path';
import type { BackendName } from './backendConfig';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');
export const RULES_PATH = path.join(ROOT_DIRECTORY, 'firestore.rules');
export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** Holds a backend's exported emulator data and uploaded files. */
export function getDataDirectory(name: BackendName): string {
  return path.join(LOCAL_DIRECTORY, `${name}-data`);
}

export function getExportDirectory(name: BackendName): string {
  return path.join(getDataDirectory(name), 'emulators');
}

/** Not under `.local`, because the Functions emulator does not watch paths that contain a dot directory. */
export function getEmulatorDirectory(name: BackendName): string {
  return path.join(ROOT_DIRECTORY, 'dist', `${name}-emulators`);
}
