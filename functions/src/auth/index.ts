import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createAuthFunctions(_context: ServerContext): FunctionTable {
  return {};
}
