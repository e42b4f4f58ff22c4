import { useSession } from './useSession';

/** Null for anyone but a student. */
export function useStudentId(): string | null {
  const session = useSession();
  return session.status === 'student' ? session.userId : null;
}
