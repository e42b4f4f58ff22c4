import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { createInvite } from './createInvite';
import { joinCompany } from './joinCompany';
import { removeRecruiter } from './removeRecruiter';
import { revokeInvite } from './revokeInvite';
import { setRecruiterAdmin } from './setRecruiterAdmin';

export function createStaffFunctions(context: ServerContext): FunctionTable {
  return {
    joinCompany: createCallable(context, 'joinCompany', joinCompany),
    createInvite: createCallable(context, 'createInvite', createInvite),
    revokeInvite: createCallable(context, 'revokeInvite', revokeInvite),
    setRecruiterAdmin: createCallable(context, 'setRecruiterAdmin', setRecruiterAdmin),
    removeRecruiter: createCallable(context, 'removeRecruiter', removeRecruiter),
  };
}
