import type { StudentProfile } from '@engawa/core';
import { useStudentProfile } from './useStudentProfile';

/** For screens whose route has the audience `student`: that session starts only once the profile has loaded. */
export function useLoadedProfile(): StudentProfile {
  const { data } = useStudentProfile();
  if (data === undefined) throw new Error('student session has no profile data');
  return data;
}
