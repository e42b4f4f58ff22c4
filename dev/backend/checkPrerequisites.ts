import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const CHROMIUM_OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

function findCommand(command: string): string | null {
  return which.sync(command, { nothrow: true });
}

export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map(findCommand).find((commandPath) => commandPath !== null);
  if (!executablePath) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH.');
  return { executablePath, args: CHROMIUM_OFFLINE_ARGUMENTS };
}

export function checkCommands(): void {
  if (!findCommand('java')) throw new Error('Java was not found on PATH: install JDK 21.');
  if (!findCommand('firebase')) {
    throw new Error('The Firebase CLI was not found on PATH: run `npm install -g firebase-tools@14`.');
  }
}

export async function checkPortIsFree(serviceName: string, port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} (${serviceName}) is in use: stop its process, or set ENGAWA_PORT_OFFSET.`);
  }
  await once(server.close(), 'close');
}
