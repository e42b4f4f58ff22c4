import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createChatFunctions(_context: ServerContext): FunctionTable {
  return {};
}
