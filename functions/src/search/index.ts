import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createSearchFunctions(_context: ServerContext): FunctionTable {
  return {};
}
