import { LEGAL_PAGE_NAMES, meetingSchema } from '@engawa/core';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../runtime/createCallable';
import { parseDocument } from '../runtime/documents';
import { hasChangedField } from '../runtime/hasChangedField';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { createPageFunction } from '../web/createPageFunction';
import { applyCompanyStatus } from './applyCompanyStatus';
import { applyUserRestriction } from './applyUserRestriction';
import { blockCounterpart } from './blockCounterpart';
import { deleteAccount } from './deleteAccount';
import { eraseAccountData } from './eraseAccountData';
import { exportAccountData } from './exportAccountData';
import { finishAccountDeletions } from './finishAccountDeletions';
import { buildLegalPage } from './legal/buildLegalPage';
import { notifyMeetingClosure } from './notifyMeetingClosure';
import { previewAccountDeletion } from './previewAccountDeletion';
import { reportCounterpart } from './reportCounterpart';
import { syncPairClosure } from './syncPairClosure';
import { unblockCounterpart } from './unblockCounterpart';

/** For a trigger that visits every thread of a user or a company. 540 seconds is the maximum. */
const LONG_TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 540 };

function createTriggers(context: ServerContext): FunctionTable {
  return {
    onDeletionJobCreated: onDocumentCreated(
      { document: 'deletionJobs/{userId}', ...LONG_TRIGGER_OPTIONS },
      ({ params }) => eraseAccountData(context, params.userId),
    ),
    onBlockWritten: onDocumentWritten({ document: 'blocks/{blockId}', retry: true }, ({ params }) => {
      const [companyId = '', studentId = ''] = params.blockId.split('_');
      return syncPairClosure(context, { companyId, studentId });
    }),
    onUserRestrictionChanged: onDocumentUpdated(
      { document: 'users/{userId}', ...LONG_TRIGGER_OPTIONS },
      async ({ data, params }) => {
        if (hasChangedField(data, ['isSuspended', 'removalReason']))
          await applyUserRestriction(context, params.userId);
      },
    ),
    onCompanyStatusChanged: onDocumentUpdated(
      { document: 'companies/{companyId}', ...LONG_TRIGGER_OPTIONS },
      async ({ data, params }) => {
        if (hasChangedField(data, ['status'])) await applyCompanyStatus(context, params.companyId);
      },
    ),
    notifyMeetingClosure: onDocumentUpdated('meetings/{meetingId}', async ({ data }) => {
      const before = data && parseDocument(data.before, meetingSchema);
      const after = data && parseDocument(data.after, meetingSchema);
      if (before && after) await notifyMeetingClosure(context, before, after);
    }),
  };
}

function createLegalPages({ config }: ServerContext): FunctionTable {
  return Object.fromEntries(
    LEGAL_PAGE_NAMES.map((name) => [
      name,
      createPageFunction((request) => buildLegalPage(config, name, request)),
    ]),
  );
}

export function createAccountFunctions(context: ServerContext): FunctionTable {
  return {
    blockCounterpart: createCallable(context, 'blockCounterpart', blockCounterpart),
    unblockCounterpart: createCallable(context, 'unblockCounterpart', unblockCounterpart),
    reportCounterpart: createCallable(context, 'reportCounterpart', reportCounterpart),
    exportAccountData: createCallable(context, 'exportAccountData', exportAccountData),
    previewAccountDeletion: createCallable(context, 'previewAccountDeletion', previewAccountDeletion),
    deleteAccount: createCallable(context, 'deleteAccount', deleteAccount),
    finishAccountDeletions: onSchedule({ schedule: 'every 1 hours', timeoutSeconds: 1_800 }, () =>
      finishAccountDeletions(context),
    ),
    ...createTriggers(context),
    ...createLegalPages(context),
  };
}
