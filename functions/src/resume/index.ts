import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createResumeFunctions(_context: ServerContext): FunctionTable {
  return {};
}
