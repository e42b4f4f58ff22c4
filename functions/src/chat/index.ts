import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { hasChangedField } from '../runtime/hasChangedField';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { refreshRecruiterCopies } from '../staff/recruiterCopies';
import { handleMessageCreated } from './handleMessageCreated';
import { refreshCompanyFields, refreshStudentFields } from './refreshPairFields';
import { refreshThreadSummary } from './refreshThreadSummary';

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
    onRecruiterRenamed: onDocumentUpdated(
      { document: 'recruiters/{recruiterId}', retry: true },
      async ({ data, params }) => {
        if (hasChangedField(data, ['displayName', 'title', 'photoKey']))
          await refreshRecruiterCopies(context, params.recruiterId);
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
