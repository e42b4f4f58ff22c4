import { type StudentRelations, studentRelationsSchema } from '@engawa/core';
import { useStudentId } from '../auth/useStudentId';
import { useLiveDocument } from '../useLiveDocument';
import type { LiveQuery } from '../useLiveQuery';
import { studentKeys } from './studentKeys';

const EMPTY_RELATIONS = studentRelationsSchema.parse({});

/** What the signed-in student has blocked and reserved. `data` stays undefined for anyone else. */
export function useStudentRelations(): LiveQuery<StudentRelations> {
  const studentId = useStudentId();
  const query = useLiveDocument({
    queryKey: studentKeys.relations(studentId),
    path: `studentRelations/${studentId}`,
    schema: studentRelationsSchema,
    isEnabled: studentId !== null,
    isPersisted: true,
  });
  return { ...query, data: query.data === null ? EMPTY_RELATIONS : query.data };
}
