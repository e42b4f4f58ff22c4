import { doc, serverTimestamp } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { useStudentSession } from '../auth/useSession';
import { commitWrite } from '../documents';
import { type Action, type ActionOptions, useAction } from '../useAction';

/** Shows or hides the signed-in student's profile, both to companies and behind the QR code. */
export function useSetVisibility(options?: ActionOptions<boolean, unknown>): Action<boolean> {
  const { backend } = useServices();
  const profileReference = doc(backend.firestore, 'studentProfiles', useStudentSession().userId);
  return useAction(
    (visible: boolean) =>
      commitWrite(backend, (transaction) => {
        transaction.update(profileReference, { visible, updatedAt: serverTimestamp() });
      }),
    options,
  );
}
