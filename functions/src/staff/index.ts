import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createStaffFunctions(_context: ServerContext): FunctionTable {
  return {};
}
