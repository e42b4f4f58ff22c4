import { rm } from 'node:fs/promises';
import { startDevServer } from '../server/startDevServer';
import { type BackendConfig, getListenHost } from './backendConfig';
import { checkCommands, checkPortIsFree } from './checkPrerequisites';
import { getDataDirectory } from './paths';
import { type Emulators, startEmulators } from './startEmulators';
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

async function startBackend(config: BackendConfig, signal: AbortSignal): Promise<Emulators> {
  await watchFunctions(config);
  await startDevServer(config);
  return startEmulators(config, signal);
}

/** Runs `task` while the backends are up, then stops the emulators. The rest ends with the process. */
export async function runWithBackends(
  configs: BackendConfig[],
  signal: AbortSignal,
  task: () => Promise<unknown>,
): Promise<void> {
  console.log('Starting the Firebase emulators…');
  const startups = configs.map((config) => startBackend(config, signal));
  try {
    await Promise.all(startups);
    await task();
  } finally {
    // Settled, so that one backend's failure to start leaves no other running.
    await Promise.allSettled(startups.map(async (startup) => (await startup).stop()));
  }
}
