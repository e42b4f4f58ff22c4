import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { createPageFunction } from '../web/createPageFunction';
import { buildMediaPage } from './buildMediaPage';
import { regenerateQrToken } from './regenerateQrToken';

export function createQrFunctions(context: ServerContext): FunctionTable {
  return {
    // Named after its path, `/q/<qrToken>`, so that the function's own URL has the form of the Hosting URL.
    q: createPageFunction((request) => buildMediaPage(context, request)),
    regenerateQrToken: createCallable(context, 'regenerateQrToken', regenerateQrToken),
  };
}
