import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { type SentCode, useRequestCode } from '../../data/auth/useVerification';
import { useNow } from '../../hooks/useNow';

interface ResendButtonProps {
  sentCode: SentCode;
  onSent: (sentCode: SentCode) => void;
}

export function ResendButton({ sentCode, onSent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCode({ onSuccess: onSent });
  const remainingSeconds = Math.round(
    (sentCode.resendAt - useNow(millisecondsInSecond).getTime()) / millisecondsInSecond,
  );
  const remainingTime = `${Math.floor(remainingSeconds / secondsInMinute)}:${String(remainingSeconds % secondsInMinute).padStart(2, '0')}`;
  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? t('auth.code.resendIn', { remainingTime }) : t('auth.code.resend')}
      onPress={() => requestCode.run(sentCode.phone)}
      isDisabled={remainingSeconds > 0}
      isLoading={requestCode.isPending}
    />
  );
}
