import { applicantSchema } from '@engawa/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { createCallable } from '../runtime/createCallable';
import { parseDocument } from '../runtime/documents';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { notifyStudentAction } from './notifyStudentAction';
import { setApplicationStatus } from './setApplicationStatus';
import { updateApplicationCounts } from './updateApplicationCounts';

export function createApplicationFunctions(context: ServerContext): FunctionTable {
  return {
    setApplicationStatus: createCallable(context, 'setApplicationStatus', setApplicationStatus),
    onApplicationWritten: onDocumentWritten(
      { document: 'applications/{applicationId}', retry: true },
      async ({ data, id }) => {
        if (!data) return;
        const before = parseDocument(data.before, applicantSchema);
        const after = parseDocument(data.after, applicantSchema);
        const application = after ?? before;
        if (application && before?.status !== after?.status) {
          await updateApplicationCounts(context, application);
        }
        if (after) await notifyStudentAction(context, before, after, id);
      },
    ),
  };
}
