import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { type BackendConfig, getListenHost, LOOPBACK_HOST } from './backendConfig';
import { getEmulatorDirectory, getExportDirectory, RULES_PATH } from './paths';

const READY_MESSAGE = 'All emulators ready';
/** The CLI reports that it is ready even when the functions did not load. */
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
/** The prefixes of the CLI's errors, and of what a function logs at error level. */
const ERROR_LINE_PATTERN = /^(Error:|⬢ +(functions|firestore))|"severity":"ERROR"/;

export interface Emulators {
  /** Saves the dev backend's data, and resolves when every emulator has exited. */
  stop: () => Promise<void>;
}

function buildFirebaseConfig(config: BackendConfig): object {
  const { ports } = config;
  const host = getListenHost(config);
  return {
    firestore: { rules: RULES_PATH },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function buildArguments({ name, projectId, ports }: BackendConfig): string[] {
  const exportDirectory = getExportDirectory(name);
  return [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${projectId}`,
    // Runs every function in one process. The default, one process for each, takes several gigabytes.
    `--inspect-functions=${ports.inspector}`,
    ...(name === 'dev' ? [`--export-on-exit=${exportDirectory}`] : []),
    ...(existsSync(exportDirectory) ? [`--import=${exportDirectory}`] : []),
  ];
}

export async function startEmulators(config: BackendConfig, signal: AbortSignal): Promise<Emulators> {
  const directory = getEmulatorDirectory(config.name);
  const logPath = path.join(directory, 'emulators.log');
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(buildFirebaseConfig(config)));
  const child = spawn('firebase', buildArguments(config), {
    cwd: directory,
    // Keeps the terminal's Ctrl-C from the CLI, which abandons its export when it gets a second signal.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      NO_COLOR: '1',
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  const exited = once(child, 'exit');
  const stopEmulators = async (): Promise<void> => {
    child.kill('SIGINT');
    await exited;
  };

  const output = new PassThrough();
  child.stdout.pipe(output, { end: false });
  child.stderr.pipe(output, { end: false });
  output.pipe(createWriteStream(logPath));
  const isReady = await new Promise<boolean>((resolve) => {
    createInterface({ input: output }).on('line', (line) => {
      if (ERROR_LINE_PATTERN.test(line)) console.error(line);
      if (line.includes(LOAD_FAILURE_MESSAGE)) resolve(false);
      if (line.includes(READY_MESSAGE)) resolve(true);
    });
    child.once('exit', () => resolve(false));
    signal.addEventListener('abort', () => resolve(false));
  });
  if (isReady) return { stop: stopEmulators };
  await stopEmulators();
  throw new Error(`The emulators did not start: see ${logPath}.`);
}
