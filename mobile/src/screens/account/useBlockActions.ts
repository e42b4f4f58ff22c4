import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMemberSession } from '../../data/auth/useSession';
import { studentKeys } from '../../data/students/studentKeys';
import { useCallable } from '../../data/useAction';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';

interface BlockActions {
  confirmBlock: () => void;
  confirmUnblock: () => void;
  isPending: boolean;
}

/** Each action asks for a confirmation first. */
export function useBlockActions(counterpartId: string): BlockActions {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const role = useMemberSession().status;

  function handleSuccess(message: string): void {
    showSuccess(message);
    // A recruiter's student search and profiles come from callables, so no listener updates them.
    void queryClient.invalidateQueries({ queryKey: studentKeys.all });
  }

  const actions = {
    block: useCallable('blockCounterpart', { onSuccess: () => handleSuccess(t('account.block.done')) }),
    unblock: useCallable('unblockCounterpart', { onSuccess: () => handleSuccess(t('account.unblock.done')) }),
  };

  async function confirmAction(actionName: keyof typeof actions): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`account.${actionName}.${role}.title`),
      message: t(`account.${actionName}.${role}.message`),
      confirmLabel: t(`account.${actionName}.action`),
      isDestructive: actionName === 'block',
    });
    if (isConfirmed) actions[actionName].run({ counterpartId });
  }

  return {
    confirmBlock: () => void confirmAction('block'),
    confirmUnblock: () => void confirmAction('unblock'),
    isPending: actions.block.isPending || actions.unblock.isPending,
  };
}
