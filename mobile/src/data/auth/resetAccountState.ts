import type { QueryClient } from '@tanstack/react-query';
import { resetAccountStores } from '../../stores/createPersistedStore';
import { useSessionStore } from '../../stores/sessionStore';
import { clearQueryCache } from '../queryCache';

/** Closes every screen, and clears the drafts and the saved queries. */
export function resetAccountState(queryClient: QueryClient): void {
  useSessionStore.setState(({ logoutCount }) => ({ logoutCount: logoutCount + 1 }));
  resetAccountStores();
  clearQueryCache(queryClient);
}
