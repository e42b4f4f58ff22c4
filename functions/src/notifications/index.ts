import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { registerDevice } from './registerDevice';
import { unregisterDevice } from './unregisterDevice';

export function createNotificationFunctions(context: ServerContext): FunctionTable {
  return {
    registerDevice: createCallable(context, 'registerDevice', registerDevice),
    unregisterDevice: createCallable(context, 'unregisterDevice', unregisterDevice),
  };
}
