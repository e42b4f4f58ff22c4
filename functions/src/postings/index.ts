import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { deletePosting } from './deletePosting';

export function createPostingFunctions(context: ServerContext): FunctionTable {
  return { deletePosting: createCallable(context, 'deletePosting', deletePosting) };
}
