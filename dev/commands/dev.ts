import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Language, LANGUAGES } from '@engawa/core';
import { type BackendConfig, getBackendConfig, getExpoPort, getListenHost } from '../backend/backendConfig';
import { checkPortIsFree, getChromiumLaunchOptions } from '../backend/checkPrerequisites';
import { createBackendContext } from '../backend/createBackendContext';
import { getDataDirectory, getExportDirectory } from '../backend/paths';
import { checkBackendCanStart, deleteBackendData, runWithBackends } from '../backend/runWithBackends';
import { seedDemoData } from '../demo/seedDemoData';
import { runCommand } from './runCommand';
import { runExpo } from './runExpo';

/** Written when seeding completes, so that an interrupted first run starts over. */
const SEED_MARKER_PATH = path.join(getDataDirectory('dev'), 'seeded');

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}

function parseLanguage(value: string): Language {
  const language = LANGUAGES.find((candidate) => candidate === value);
  if (!language) throw new Error(`--language is ${value}, expected ${LANGUAGES.join(' or ')}.`);
  return language;
}

async function seedBackend(config: BackendConfig, language: Language): Promise<void> {
  console.log('Seeding the demo data…');
  await seedDemoData(createBackendContext(config), language);
  await mkdir(path.dirname(SEED_MARKER_PATH), { recursive: true });
  await writeFile(SEED_MARKER_PATH, '');
}

runCommand(async (signal) => {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' }, lan: { type: 'boolean' }, language: { type: 'string' } },
  });
  const language = parseLanguage(flags.language ?? 'en');
  const config = getBackendConfig('dev', flags.lan ? getLanAddress() : undefined);
  const expoPort = getExpoPort();
  getChromiumLaunchOptions();
  await checkPortIsFree('Expo', expoPort, getListenHost(config));
  await checkBackendCanStart(config);

  const isSeeded = !flags.reset && existsSync(SEED_MARKER_PATH) && existsSync(getExportDirectory('dev'));
  if (!isSeeded) await deleteBackendData(config);
  if (isSeeded && flags.language) console.log('The saved data is kept: --language needs --reset.');

  await runWithBackends([config], signal, async () => {
    if (!isSeeded) await seedBackend(config, language);
    console.log(`\nEngawa is starting at http://localhost:${expoPort}`);
    console.log(
      'The bar above the app has the demo logins and shows SMS codes. Ctrl-C saves the data and stops.\n',
    );
    await runExpo(
      ['start', `--port=${expoPort}`, `--host=${flags.lan ? 'lan' : 'localhost'}`],
      { EXPO_PUBLIC_BACKEND_CONFIG: JSON.stringify(config) },
      signal,
    );
  });
});
