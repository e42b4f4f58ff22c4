import { type StudentProfile, studentProfileSchema } from '@engawa/core';
import { useStudentSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { resumeKeys } from './resumeKeys';

/** Listens to nothing while `userId` is null. */
export function useProfileDocument(userId: string | null): LiveQuery<StudentProfile> {
  return requireData(
    useLiveDocument({
      queryKey: resumeKeys.profile(userId),
      path: `studentProfiles/${userId}`,
      schema: studentProfileSchema,
      isEnabled: userId !== null,
      isPersisted: true,
    }),
  );
}

/** The signed-in student's profile as the server has it. */
export function useStudentProfile(): LiveQuery<StudentProfile> {
  return useProfileDocument(useStudentSession().userId);
}
