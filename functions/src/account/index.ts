import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createAccountFunctions(_context: ServerContext): FunctionTable {
  return {};
}
