import { type StudentProfile, studentProfileSchema } from '@engawa/core';
import { useQueryClient } from '@tanstack/react-query';
import { useStudentSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { resumeKeys } from './resumeKeys';

/** Listens to nothing while `userId` is null. */
export function useProfileDocument(userId: string | null): LiveQuery<StudentProfile> {
  const queryKey = resumeKeys.profile(userId);
  const cachedProfile = useQueryClient().getQueryData<StudentProfile | null>(queryKey);
  return requireData(
    useLiveDocument({
      queryKey,
      path: `studentProfiles/${userId}`,
      schema: studentProfileSchema,
      isEnabled: userId !== null,
      // A saved copy from before the end of sign-up would reopen it at launch, and drop the launch's link.
      isPersisted: cachedProfile?.isSetupComplete === true,
    }),
  );
}

/** The signed-in student's profile as the server has it. */
export function useStudentProfile(): LiveQuery<StudentProfile> {
  return useProfileDocument(useStudentSession().userId);
}
