import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { changePhoneNumber } from './changePhoneNumber';
import { chooseStudentRole } from './chooseStudentRole';
import { recordActivity } from './recordActivity';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export function createAuthFunctions(context: ServerContext): FunctionTable {
  return {
    requestCode: createCallable(context, 'requestCode', requestCode),
    verifyCode: createCallable(context, 'verifyCode', verifyCode),
    chooseStudentRole: createCallable(context, 'chooseStudentRole', chooseStudentRole),
    changePhoneNumber: createCallable(context, 'changePhoneNumber', changePhoneNumber),
    recordActivity: createCallable(context, 'recordActivity', recordActivity),
  };
}
