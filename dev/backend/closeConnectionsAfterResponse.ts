import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

/**
 * With `--inspect-functions`, the emulator names the function to run over IPC and then sends the request. On
 * a reused connection the request can be read first, and then runs the previous function. A new connection
 * takes one more turn of the event loop, so the name always arrives first.
 */
export function closeConnectionsAfterResponse(): void {
  subscribe('http.server.request.start', (message) => {
    (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
  });
}
