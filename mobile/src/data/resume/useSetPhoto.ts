import { doc, serverTimestamp } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { useStudentSession } from '../auth/useSession';
import { commitWrite } from '../documents';
import { type Action, useAction } from '../useAction';

/** Keeps no draft, because the server deletes an uploaded file that no document references. */
export function useSetPhoto(): Action<string | null> {
  const { backend } = useServices();
  const profileReference = doc(backend.firestore, 'studentProfiles', useStudentSession().userId);
  return useAction((photoKey: string | null) =>
    commitWrite(backend, (transaction) => {
      transaction.update(profileReference, { photoKey, updatedAt: serverTimestamp() });
    }),
  );
}
