import { signInWithCustomToken, signOut } from 'firebase/auth';
import type { Services } from '../../services/Services';
import type { Backend } from '../backend';
import { sendRequest } from '../sendRequest';

export async function signInWithToken(backend: Backend, customToken: string): Promise<void> {
  await sendRequest(() => signInWithCustomToken(backend.auth, customToken));
}

/** `useAuthSync` then clears everything that the device holds for the account. */
export async function logOut(services: Services): Promise<void> {
  await signOut(services.backend.auth);
}
