import type { FunctionTable, ServerContext } from '../runtime/ServerContext';

export function createStudentFunctions(_context: ServerContext): FunctionTable {
  return {};
}
