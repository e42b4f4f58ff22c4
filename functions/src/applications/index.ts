import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createApplicationFunctions(_context: ServerContext): FunctionTable {
  return {};
}
