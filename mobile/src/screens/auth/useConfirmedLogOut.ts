import { useTranslation } from 'react-i18next';
import type { Session } from '../../data/auth/deriveSession';
import { useLogOut } from '../../data/auth/useLogOut';
import { useSession } from '../../data/auth/useSession';
import { requestConfirmation } from '../../stores/feedbackStore';
import { hasUnsentWork } from '../../stores/hasUnsentWork';

/** What a logout would lose. An account without a phone number cannot log in again. */
function getLogOutLoss(session: Session): 'account' | 'unsentWork' | 'nothing' {
  if (session.status === 'restricted' && session.cause === 'phone_reassigned') return 'account';
  return hasUnsentWork() ? 'unsentWork' : 'nothing';
}

export function useConfirmedLogOut(): { confirmLogOut: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const session = useSession();
  const logOut = useLogOut();

  async function confirmLogOut(): Promise<void> {
    const loss = getLogOutLoss(session);
    const isConfirmed = await requestConfirmation({
      title: t('auth.logOutTitle'),
      message: t(`auth.logOutMessage.${loss}`),
      confirmLabel: t('auth.logOut'),
      isDestructive: loss !== 'nothing',
    });
    if (isConfirmed) logOut.run();
  }

  return { confirmLogOut: () => void confirmLogOut(), isPending: logOut.isPending };
}
