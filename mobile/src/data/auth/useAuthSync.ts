import { ROLES } from '@engawa/core';
import { useQueryClient } from '@tanstack/react-query';
import { onIdTokenChanged, type User as AuthUser } from 'firebase/auth';
import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { useSessionStore } from '../../stores/sessionStore';
import { resetAccountState } from './resetAccountState';

/** Keeps the session store equal to Firebase Auth, and clears an account's data when its login ends. */
export function useAuthSync(): void {
  const { auth } = useServices().backend;
  const queryClient = useQueryClient();

  useEffect(() => {
    function updateUserId(userId: string | null): void {
      const previousUserId = useSessionStore.getState().userId;
      if (userId === previousUserId) return;
      if (previousUserId === null) return useSessionStore.setState({ userId });
      useSessionStore.setState({ userId, claimedRole: null });
      resetAccountState(queryClient);
    }

    async function updateClaimedRole(authUser: AuthUser): Promise<void> {
      // Offline, an expired token cannot be renewed, and the stored claim stands.
      const token = await authUser.getIdTokenResult().catch(() => null);
      if (token === null || authUser.uid !== useSessionStore.getState().userId) return;
      useSessionStore.setState({ claimedRole: ROLES.find((role) => role === token.claims.role) ?? null });
    }

    return onIdTokenChanged(auth, (authUser) => {
      updateUserId(authUser?.uid ?? null);
      if (authUser) void updateClaimedRole(authUser);
    });
  }, [auth, queryClient]);
}
