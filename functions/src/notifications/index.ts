import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createNotificationFunctions(_context: ServerContext): FunctionTable {
  return {};
}
