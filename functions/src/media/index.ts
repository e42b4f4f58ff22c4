import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createMediaFunctions(_context: ServerContext): FunctionTable {
  return {};
}
