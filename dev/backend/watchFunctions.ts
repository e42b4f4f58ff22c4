import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { type BackendConfig, getDevServerUrl } from './backendConfig';
import { getEmulatorDirectory, ROOT_DIRECTORY } from './paths';

const FUNCTIONS_PACKAGE = {
  main: 'index.js',
  engines: { node: '22' },
  dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
};

/** Bundles dev/functions.ts for the emulator, and again whenever a source file changes. */
export async function watchFunctions(config: BackendConfig): Promise<void> {
  const outputDirectory = path.join(getEmulatorDirectory(config.name), 'functions');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(FUNCTIONS_PACKAGE));
  const bundler = await context({
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/functions.ts')],
    outfile: path.join(outputDirectory, FUNCTIONS_PACKAGE.main),
    bundle: true,
    platform: 'node',
    external: Object.keys(FUNCTIONS_PACKAGE.dependencies),
    define: { DEV_SERVER_URL: JSON.stringify(getDevServerUrl(config)) },
  });
  await bundler.rebuild();
  await bundler.watch();
}
