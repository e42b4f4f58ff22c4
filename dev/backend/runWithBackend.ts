import { rm } from 'node:fs/promises';
import { startDevServer } from '../server/startDevServer';
import { type BackendConfig, getListenHost } from './backendConfig';
import { checkCommands, checkPortIsFree } from './checkPrerequisites';
import { getDataDirectory } from './paths';
import { startEmulators } from './startEmulators';
import { watchFunctions } from './watchFunctions';

export async function checkBackendCanStart(config: BackendConfig): Promise<void> {
  checkCommands();
  for (const [serviceName, port] of Object.entries(config.ports)) {
    await checkPortIsFree(serviceName, port, getListenHost(config));
  }
}

export async function deleteBackendData({ name }: BackendConfig): Promise<void> {
  await rm(getDataDirectory(name), { recursive: true, force: true });
}

/** Runs `task` while the backend is up, then stops the emulators. The rest ends with the process. */
export async function runWithBackend(
  config: BackendConfig,
  signal: AbortSignal,
  task: () => Promise<unknown>,
): Promise<void> {
  console.log('Starting the Firebase emulators…');
  await watchFunctions(config);
  await startDevServer(config);
  const emulators = await startEmulators(config, signal);
  try {
    await task();
  } finally {
    await emulators.stop();
  }
}
