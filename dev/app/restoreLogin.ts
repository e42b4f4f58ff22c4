import { signInWithToken } from '../../mobile/src/data/auth/authActions';
import type { Backend } from '../../mobile/src/data/backend';
import { hydrateStores } from '../../mobile/src/stores/createPersistedStore';
import { useSessionStore } from '../../mobile/src/stores/sessionStore';
import type { DevServerClient } from '../server/devServerClient';

/** Before a launch, leaves the device as an earlier login by `userId` would have. */
export async function restoreLogin(
  backend: Backend,
  devServer: DevServerClient,
  userId: string,
): Promise<void> {
  await signInWithToken(backend, await devServer.createCustomToken(userId));
  await hydrateStores();
  useSessionStore.setState({ userId });
}
