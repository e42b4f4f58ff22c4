import { createContext, use } from 'react';
import type { MemberSession, RecruiterSession, Session, StudentSession } from './deriveSession';

export const SessionContext = createContext<Session>({ status: 'guest' });

/** Why the session is still loading, and how to try again. */
export const SessionFailureContext = createContext<{ error: unknown; retry: () => void }>({
  error: null,
  retry: () => undefined,
});

export function useSession(): Session {
  return use(SessionContext);
}

/** Null unless a student or a recruiter is logged in and unrestricted. */
export function useOptionalMemberSession(): MemberSession | null {
  const session = useSession();
  return session.status === 'student' || session.status === 'recruiter' ? session : null;
}

/** For screens whose route has the audience `student`. */
export function useStudentSession(): StudentSession {
  const session = useSession();
  if (session.status === 'student') return session;
  throw new Error(`session has status ${session.status}, expected student`);
}

/** For screens whose route has the audience `recruiter`. */
export function useRecruiterSession(): RecruiterSession {
  const session = useSession();
  if (session.status === 'recruiter') return session;
  throw new Error(`session has status ${session.status}, expected recruiter`);
}

/** For screens whose route has the audience `member`. */
export function useMemberSession(): MemberSession {
  const session = useSession();
  if (session.status === 'student' || session.status === 'recruiter') return session;
  throw new Error(`session has status ${session.status}, expected student or recruiter`);
}
