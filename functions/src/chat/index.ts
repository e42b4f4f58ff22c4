import {
  type Change,
  type DocumentSnapshot,
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { handleMessageCreated } from './handleMessageCreated';
import { refreshCompanyFields, refreshStudentFields } from './refreshPairFields';
import { refreshThreadSummary } from './refreshThreadSummary';

function hasChangedField(change: Change<DocumentSnapshot> | undefined, fields: string[]): boolean {
  return fields.some((field) => change?.before.get(field) !== change?.after.get(field));
}

export function createChatFunctions(context: ServerContext): FunctionTable {
  return {
    onMessageCreated: onDocumentCreated(
      { document: 'threads/{threadId}/messages/{messageId}', retry: true },
      ({ params }) => handleMessageCreated(context, params.threadId, params.messageId),
    ),
    onReadStateWritten: onDocumentWritten(
      { document: 'threads/{threadId}/readStates/{userId}', retry: true },
      ({ params }) => refreshThreadSummary(context, params.threadId),
    ),
    onStudentRenamed: onDocumentUpdated(
      { document: 'studentProfiles/{studentId}', retry: true },
      async ({ data, params }) => {
        if (hasChangedField(data, ['fullName', 'photoKey']))
          await refreshStudentFields(context, params.studentId);
      },
    ),
    onCompanyRenamed: onDocumentUpdated(
      { document: 'companies/{companyId}', retry: true },
      async ({ data, params }) => {
        if (hasChangedField(data, ['name', 'logoKey'])) await refreshCompanyFields(context, params.companyId);
      },
    ),
  };
}
