import type { CallableHandler } from '../runtime/createCallable';

/**
 * Needs no account, so that a device which logged out offline can unregister later.
 * The token is the credential: only its device and the server know it.
 */
export const unregisterDevice: CallableHandler<'unregisterDevice'> = async (context, _caller, { token }) => {
  await context.firestore.doc(`deviceTokens/${token}`).delete();
  return {};
};
