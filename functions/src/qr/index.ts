import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createQrFunctions(_context: ServerContext): FunctionTable {
  return {};
}
