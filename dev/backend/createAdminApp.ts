import { randomUUID } from 'node:crypto';
import { type App, initializeApp } from 'firebase-admin/app';
import { type BackendConfig, LOOPBACK_HOST } from './backendConfig';

/** The Admin SDK reads emulator addresses from the environment, so a process can use only one backend. */
export function createAdminApp({ projectId, ports }: BackendConfig): App {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return initializeApp({ projectId }, randomUUID());
}
