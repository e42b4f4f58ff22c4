import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createMeetingFunctions(_context: ServerContext): FunctionTable {
  return {};
}
