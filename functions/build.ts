// Writes dist/: a package without workspace dependencies, which is what `firebase deploy` uploads.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues } from 'es-toolkit/object';
import { buildSync } from 'esbuild';
import lockfile from '../package-lock.json';

const outputDirectory = path.join(__dirname, 'dist');
const externalPackages = {
  'firebase-admin': lockfile.packages['node_modules/firebase-admin'],
  'firebase-functions': lockfile.packages['node_modules/firebase-functions'],
};
const manifest = {
  name: 'engawa-functions',
  private: true,
  main: 'index.js',
  engines: { node: '22' },
  dependencies: mapValues(externalPackages, ({ version }) => version),
};

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
buildSync({
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(outputDirectory, manifest.main),
  bundle: true,
  platform: 'node',
  target: 'node22',
  external: Object.keys(externalPackages),
});
