import { FUNCTIONS_REGION } from '@engawa/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { createAccountFunctions } from './account';
import { createApplicationFunctions } from './applications';
import { createAuthFunctions } from './auth';
import { createChatFunctions } from './chat';
import { createEventFunctions } from './events';
import { createInterestFunctions } from './interests';
import { createMediaFunctions } from './media';
import { createMeetingFunctions } from './meetings';
import { createNotificationFunctions } from './notifications';
import { createPostingFunctions } from './postings';
import { createQrFunctions } from './qr';
import { createResumeFunctions } from './resume';
import { createSearchFunctions } from './search';
import { createStaffFunctions } from './staff';
import { createStudentFunctions } from './students';
import { createServerContext, type FunctionTable, type ServerDependencies } from './runtime/ServerContext';

/** Returns every callable, trigger and schedule, by its deployed name. */
export function createFunctions(dependencies: ServerDependencies): FunctionTable {
  setGlobalOptions({ region: FUNCTIONS_REGION, secrets: dependencies.secretNames });
  const context = createServerContext(dependencies);
  return {
    ...createAccountFunctions(context),
    ...createApplicationFunctions(context),
    ...createAuthFunctions(context),
    ...createChatFunctions(context),
    ...createEventFunctions(context),
    ...createInterestFunctions(context),
    ...createMediaFunctions(context),
    ...createMeetingFunctions(context),
    ...createNotificationFunctions(context),
    ...createPostingFunctions(context),
    ...createQrFunctions(context),
    ...createResumeFunctions(context),
    ...createSearchFunctions(context),
    ...createStaffFunctions(context),
    ...createStudentFunctions(context),
  };
}
