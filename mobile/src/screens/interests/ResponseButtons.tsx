import type { Interest } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { InterestResponder } from './useInterestResponse';

interface ResponseButtonsProps {
  interest: Interest;
  responder: InterestResponder;
  size: 'large' | 'medium';
}

export function ResponseButtons({ interest, responder, size }: ResponseButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { acceptInterest, declineInterest, pendingResponse } = responder;

  function getButtonState(response: 'accepted' | 'declined'): { isLoading: boolean; isDisabled: boolean } {
    const isLoading = pendingResponse?.interest.id === interest.id && pendingResponse.response === response;
    return { isLoading, isDisabled: !isLoading && (!isOnline || pendingResponse !== undefined) };
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        size={size}
        label={t('interests.decline.action')}
        onPress={() => void declineInterest(interest)}

        {...getButtonState('declined')}
      />
      <Button
        size={size}
        label={t('interests.accept')}
        onPress={() => acceptInterest(interest)}

        {...getButtonState('accepted')}
      />
    </ButtonRow>
  );
}
