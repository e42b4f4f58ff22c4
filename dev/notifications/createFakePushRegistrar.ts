import type { Backend } from '../../mobile/src/data/backend';
import type { PushRegistrar } from '../../mobile/src/services/notifications/PushRegistrar';
import type { DevServerClient, PushRecord } from '../server/devServerClient';

const POLL_INTERVAL_MS = 1_500;

/** While registered, it polls the dev server for the user's new pushes and passes each to `deliverPush`. */
export function createFakePushRegistrar(
  { auth }: Backend,
  devServer: DevServerClient,
  deliverPush: (push: PushRecord) => unknown,
): PushRegistrar {
  let intervalId: ReturnType<typeof setInterval> | undefined;

  return {
    async register() {
      const userId = auth.currentUser?.uid;
      if (userId === undefined) throw new Error('auth.currentUser is null, expected a signed-in user');
      let deliveredCount = (await devServer.listPushes(userId)).length;

      function deliverNewPushes(pushes: PushRecord[]): void {
        pushes.slice(deliveredCount).forEach((push) => deliverPush(push));
        deliveredCount = pushes.length;
      }

      clearInterval(intervalId);
      intervalId = setInterval(() => {
        // A poll that fails, as it does offline, is made up for by the next.
        devServer.listPushes(userId).then(deliverNewPushes, () => undefined);
      }, POLL_INTERVAL_MS);
      return { token: `dev-${userId}`, platform: 'ios' };
    },

    unregister: () => Promise.resolve(clearInterval(intervalId)),
  };
}
