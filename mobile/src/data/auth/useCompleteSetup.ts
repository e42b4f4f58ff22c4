import type { ProfileSetup } from '@engawa/core';
import { doc, serverTimestamp } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { commitWrite } from '../documents';
import { type Action, useAction } from '../useAction';

export function useCompleteSetup(userId: string): Action<ProfileSetup> {
  const { backend } = useServices();
  return useAction(
    (setup: ProfileSetup) =>
      commitWrite(backend, (transaction) =>
        transaction.update(doc(backend.firestore, 'studentProfiles', userId), {
          ...setup,
          isSetupComplete: true,
          updatedAt: serverTimestamp(),
        }),
      ),
    { showsErrorInline: true },
  );
}
