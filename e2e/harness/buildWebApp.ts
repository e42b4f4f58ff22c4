import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, WEB_BUILD_DIRECTORY } from '../../dev/backend/paths';
import { runExpo } from '../../dev/commands/runExpo';

const SOURCE_PATHS = ['package-lock.json', 'core', 'mobile', 'dev'];
const IGNORED_NAME_PATTERN = /^(node_modules|dist|android|ios|\..*)$|\.test\.tsx?$/;

function getLatestModificationMs(sourcePath: string): number {
  const stats = statSync(sourcePath);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const names = readdirSync(sourcePath).filter((name) => !IGNORED_NAME_PATTERN.test(name));
  return Math.max(0, ...names.map((name) => getLatestModificationMs(path.join(sourcePath, name))));
}

function isBuildCurrent() {
  const builtAtMs = statSync(path.join(WEB_BUILD_DIRECTORY, 'index.html'), {
    throwIfNoEntry: false,
  })?.mtimeMs;
  return SOURCE_PATHS.every(
    (sourcePath) => getLatestModificationMs(path.join(ROOT_DIRECTORY, sourcePath)) < (builtAtMs ?? 0),
  );
}

/** Playwright's global setup: exports a release build of the preview, unless no source has changed. */
export default async function buildWebApp() {
  if (isBuildCurrent()) return;
  await runExpo(['export', '--platform=web', '--output-dir', WEB_BUILD_DIRECTORY]);
}
