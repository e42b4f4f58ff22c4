import path from 'node:path';
import { ROOT_DIRECTORY } from '../backend/paths';
import { runProgram } from './runCommand';

/** Runs the Expo CLI in the dev workspace, without its network requests. */
export function runExpo(
  args: string[],
  env: Record<string, string> = {},
  signal?: AbortSignal,
): Promise<void> {
  return runProgram(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
    signal,
  });
}
