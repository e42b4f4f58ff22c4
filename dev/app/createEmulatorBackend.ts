import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { type Backend, createBackend } from '../../mobile/src/data/backend';
import type { BackendConfig } from '../backend/backendConfig';

export function createEmulatorBackend(
  { projectId, host, ports }: BackendConfig,
  persistence: Persistence,
): Backend {
  const backend = createBackend({ options: { projectId, apiKey: 'emulator' }, persistence });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
