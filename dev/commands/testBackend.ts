// Runs the command in its arguments against an empty test backend. Without one, keeps the backend running.
import { once } from 'node:events';
import { getBackendConfig } from '../backend/backendConfig';
import { checkBackendCanStart, deleteBackendData, runWithBackend } from '../backend/runWithBackend';
import { runCommand, runProgram } from './runCommand';

runCommand(async (signal) => {
  const [command, ...args] = process.argv.slice(2);
  const config = getBackendConfig('test');
  await checkBackendCanStart(config);
  await deleteBackendData(config);
  await runWithBackend(config, signal, () => {
    if (command) return runProgram(command, args, { signal });
    console.log(`The test backend is ready (process ${process.pid}). Press Ctrl-C to stop it.`);
    return once(signal, 'abort');
  });
});
