import { userSchema } from '@engawa/core';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { signOut } from 'firebase/auth';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useServices } from '../../services/useServices';
import { useSessionStore } from '../../stores/sessionStore';
import { callFunction } from '../callFunction';
import { useProfileDocument } from '../resume/useStudentProfile';
import { sendRequest } from '../sendRequest';
import { useLiveDocument } from '../useLiveDocument';
import { authKeys } from './authKeys';
import { deriveSession } from './deriveSession';
import { useAuthSync } from './useAuthSync';
import { useCompanyChangeReset } from './useCompanyChangeReset';
import { SessionContext, SessionFailureContext } from './useSession';

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  useAuthSync();
  const { backend } = useServices();
  const { userId, claimedRole } = useSessionStore();

  const userQuery = useLiveDocument({
    queryKey: authKeys.user(userId),
    path: `users/${userId}`,
    schema: userSchema,
    isEnabled: userId !== null,
    // Like the profile, the account is not saved while its copy would resume sign-up.
    isPersisted: claimedRole !== null,
  });
  const user = userQuery.data;
  useCompanyChangeReset(user);
  const profileQuery = useProfileDocument(user?.role === 'student' && !user.isSuspended ? user.id : null);
  const isSetupComplete = profileQuery.data?.isSetupComplete;

  const roleClaimQuery = useQuery({
    queryKey: authKeys.roleClaim(userId),
    queryFn: () => sendRequest(async () => Boolean(await backend.auth.currentUser?.getIdToken(true))),
    enabled: !!user?.role && user.role !== claimedRole,
  });

  // A login that is in use must never count as dormant.
  useQuery({
    queryKey: authKeys.activity(userId),
    queryFn: () => callFunction(backend, 'recordActivity', {}),
    enabled: ({ state }) =>
      !!user && Date.now() - Math.max(user.lastActiveAt, state.dataUpdatedAt) > millisecondsInDay,
  });

  const isAccountDeleted = user === null || Boolean(user?.deletedAt);
  useEffect(() => {
    if (isAccountDeleted) void signOut(backend.auth);
  }, [backend, isAccountDeleted]);

  const session = useMemo(
    () => deriveSession({ userId, claimedRole, user, isSetupComplete }),
    [userId, claimedRole, user, isSetupComplete],
  );
  const failedQuery = [userQuery, roleClaimQuery, profileQuery].find((query) => query.error);
  const failure = { error: failedQuery?.error, retry: () => void failedQuery?.refetch() };

  return (
    <SessionContext value={session}>
      <SessionFailureContext value={failure}>{children}</SessionFailureContext>
    </SessionContext>
  );
}
