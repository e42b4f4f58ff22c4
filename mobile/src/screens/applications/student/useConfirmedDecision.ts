import type { ApplicationOverview } from '@engawa/core';
import { useTranslation } from 'react-i18next';
import type { StudentDecision } from '../../../data/applications/applicationWrites';
import { useStudentDecision } from '../../../data/applications/useApplicationActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { requestConfirmation, showSuccess } from '../../../stores/feedbackStore';

export type GetDecisionProps = (decision: StudentDecision) => {
  label: string;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

/** Returns the props of the button that asks for confirmation and then writes a decision. */
export function useConfirmedDecision({ id, companyName }: ApplicationOverview): GetDecisionProps {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = useStudentDecision(id, {
    onSuccess: (_result, decision) => showSuccess(t(`applications.mine.decision.${decision}.done`)),
  });

  async function confirmDecision(decision: StudentDecision): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`applications.mine.decision.${decision}.title`),
      message: t(`applications.mine.decision.${decision}.message`, { companyName }),
      confirmLabel: t(`applications.mine.decision.${decision}.action`),
      isDestructive: decision !== 'accepted',
    });
    if (isConfirmed) action.run(decision);
  }

  return (decision) => ({
    label: t(`applications.mine.decision.${decision}.action`),
    isLoading: action.isPending && action.input === decision,
    isDisabled: !isOnline || (action.isPending && action.input !== decision),
    onPress: () => void confirmDecision(decision),
  });
}
