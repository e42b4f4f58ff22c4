import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { lookUpPostalCode } from './lookUpPostalCode';

export function createResumeFunctions(context: ServerContext): FunctionTable {
  return { lookUpPostalCode: createCallable(context, 'lookUpPostalCode', lookUpPostalCode) };
}
