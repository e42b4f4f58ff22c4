import { createContext, use } from 'react';
import type { RecruiterSession, Session, StudentSession } from './deriveSession';

export const SessionContext = createContext<Session>({ status: 'guest' });

/** Why the session is still loading, and how to try again. */
export const SessionFailureContext = createContext<{ error: unknown; retry: () => void }>({
  error: null,
  retry: () => undefined,
});

export function useSession(): Session {
  return use(SessionContext);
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
export function useMemberSession(): StudentSession | RecruiterSession {
  const session = useSession();
  if (session.status === 'student' || session.status === 'recruiter') return session;
  throw new Error(`session has status ${session.status}, expected student or recruiter`);
}
