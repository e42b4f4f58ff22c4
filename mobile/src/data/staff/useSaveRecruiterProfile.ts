import type { RecruiterProfile } from '@engawa/core';
import { doc } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { useRecruiterSession } from '../auth/useSession';
import { commitWrite } from '../documents';
import { type Action, useAction } from '../useAction';

export function useSaveRecruiterProfile(onSuccess: () => void): Action<RecruiterProfile> {
  const { backend } = useServices();
  const { userId } = useRecruiterSession();
  return useAction(
    (profile: RecruiterProfile) =>
      commitWrite(backend, (transaction) =>
        transaction.update(doc(backend.firestore, 'recruiters', userId), profile),
      ),
    { onSuccess },
  );
}
