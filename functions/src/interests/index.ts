import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createInterestFunctions(_context: ServerContext): FunctionTable {
  return {};
}
