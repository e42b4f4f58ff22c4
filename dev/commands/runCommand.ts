import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command's `main`. A termination signal aborts `signal`, and a failure prints one line. */
export function runCommand(main: (signal: AbortSignal) => Promise<void>): void {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => controller.abort());
  main(controller.signal).then(
    () => process.exit(),
    (error: unknown) => {
      if (!controller.signal.aborted) console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}

/** Runs a program on this terminal, and rejects unless it exits with code 0. */
export async function runProgram(command: string, args: string[], options: SpawnOptions): Promise<void> {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}.`);
}
