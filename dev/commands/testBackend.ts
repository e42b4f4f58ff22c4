// Runs the command in its arguments against an empty test backend. Without one, keeps the backend running.
// `--parallel` before the command starts several, and Jest and Playwright then run a worker for each.
import { once } from 'node:events';
import { getBackendConfig, TEST_BACKEND_NAMES } from '../backend/backendConfig';
import { checkBackendCanStart, deleteBackendData, runWithBackends } from '../backend/runWithBackends';
import { runCommand, runProgram } from './runCommand';

runCommand(async (signal) => {
  const isParallel = process.argv[2] === '--parallel';
  const [command, ...args] = process.argv.slice(isParallel ? 3 : 2);
  const backendNames = isParallel ? TEST_BACKEND_NAMES : TEST_BACKEND_NAMES.slice(0, 1);
  const configs = backendNames.map((name) => getBackendConfig(name));
  for (const config of configs) {
    await checkBackendCanStart(config);
    await deleteBackendData(config);
  }
  await runWithBackends(configs, signal, () => {
    const env = { ...process.env, ENGAWA_BACKEND_COUNT: String(configs.length) };
    if (command) return runProgram(command, args, { env, signal });
    console.log(`The test backend is ready (process ${process.pid}). Press Ctrl-C to stop it.`);
    return once(signal, 'abort');
  });
});
