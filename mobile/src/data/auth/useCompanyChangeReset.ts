import type { User } from '@engawa/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { resetAccountState } from './resetAccountState';

/** Losing a company counts as a logout from it, so that its chats and drafts never show at the next one. */
export function useCompanyChangeReset(user: User | null | undefined): void {
  const queryClient = useQueryClient();
  const previousCompanyIdRef = useRef<string | null>(null);

  useEffect(() => {
    // A deletion ends the login, which resets everything.
    if (!user || user.deletedAt !== null) return;
    const previousCompanyId = previousCompanyIdRef.current;
    previousCompanyIdRef.current = user.companyId;
    if (previousCompanyId !== null && previousCompanyId !== user.companyId) resetAccountState(queryClient);
  }, [queryClient, user]);
}
