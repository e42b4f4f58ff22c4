import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createPostingFunctions(_context: ServerContext): FunctionTable {
  return {};
}
