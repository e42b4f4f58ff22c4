import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { getStudentProfile } from './getStudentProfile';
import { searchStudents } from './searchStudents';
import { updateStudentIndex } from './updateStudentIndex';

export function createStudentFunctions(context: ServerContext): FunctionTable {
  // Both triggers retry, because a lost run would leave a hidden student in the search.
  return {
    searchStudents: createCallable(context, 'searchStudents', searchStudents),
    getStudentProfile: createCallable(context, 'getStudentProfile', getStudentProfile),
    indexStudentOnProfileWrite: onDocumentWritten(
      { document: 'studentProfiles/{userId}', retry: true },
      ({ params }) => updateStudentIndex(context, params.userId),
    ),
    indexStudentOnUserUpdate: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        if (data?.before.get('role') === 'student') await updateStudentIndex(context, params.userId);
      },
    ),
  };
}
