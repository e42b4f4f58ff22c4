import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../runtime/createCallable';
import { DAILY_SCHEDULE } from '../runtime/dailySchedule';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { changePhoneNumber } from './changePhoneNumber';
import { chooseStudentRole } from './chooseStudentRole';
import { deleteExpiredDocuments } from './deleteExpiredDocuments';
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
    deleteExpiredDocuments: onSchedule(DAILY_SCHEDULE, () => deleteExpiredDocuments(context)),
  };
}
