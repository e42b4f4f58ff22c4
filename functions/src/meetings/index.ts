import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { cancelMeeting } from './cancelMeeting';
import { confirmMeeting } from './confirmMeeting';
import { declineMeeting } from './declineMeeting';
import { proposeMeeting } from './proposeMeeting';

export function createMeetingFunctions(context: ServerContext): FunctionTable {
  return {
    proposeMeeting: createCallable(context, 'proposeMeeting', proposeMeeting),
    confirmMeeting: createCallable(context, 'confirmMeeting', confirmMeeting),
    declineMeeting: createCallable(context, 'declineMeeting', declineMeeting),
    cancelMeeting: createCallable(context, 'cancelMeeting', cancelMeeting),
  };
}
