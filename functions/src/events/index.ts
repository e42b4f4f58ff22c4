import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createEventFunctions(_context: ServerContext): FunctionTable {
  return {};
}
