import { buildThreadId, type Interest } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../../data/callFunction';
import { useNotificationPrompt } from '../../data/notifications/useNotificationPrompt';
import { useAction } from '../../data/useAction';
import { useServices } from '../../services/useServices';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { showMatchCelebration } from '../../stores/matchStore';

interface InterestResponse {
  interest: Interest;
  response: 'accepted' | 'declined';
}

export interface InterestResponder {
  acceptInterest: (interest: Interest) => void;
  /** Asks for confirmation first. */
  declineInterest: (interest: Interest) => Promise<void>;
  pendingResponse: InterestResponse | undefined;
}

/** Belongs to the list or the screen, because the buttons unmount as soon as the listener reports the answer. */
export function useInterestResponse(): InterestResponder {
  const { t } = useTranslation();
  const { backend } = useServices();
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPrompt();

  const action = useAction(
    ({ interest, response }: InterestResponse) =>
      callFunction(backend, 'respondToInterest', { interestId: interest.id, response }),
    {
      onSuccess: (_result, { interest, response }) => {
        if (response === 'declined') return showSuccess(t('interests.decline.done'));
        // The user may have moved on while the response was being sent.
        if (!navigation.isFocused()) return showSuccess(t('interests.match.title'));
        navigation.navigate('Chat', { threadId: buildThreadId(interest.companyId, interest.studentId) });
        showMatchCelebration(interest);
        promptForNotifications();
      },
    },
  );

  async function declineInterest(interest: Interest): Promise<void> {
    const { direction } = interest;
    const isConfirmed = await requestConfirmation({
      title: t(`interests.decline.title.${direction}`),
      message: t('interests.decline.message', {
        name: direction === 'offer' ? interest.companyName : interest.studentName,
      }),
      confirmLabel: t('interests.decline.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) action.run({ interest, response: 'declined' });
  }

  return {
    acceptInterest: (interest) => action.run({ interest, response: 'accepted' }),
    declineInterest,
    pendingResponse: action.isPending ? action.input : undefined,
  };
}
