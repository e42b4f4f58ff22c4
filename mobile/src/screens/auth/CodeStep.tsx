import { CODE_LENGTH, formatPhoneNumber } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import type { SentCode } from '../../data/auth/useVerification';
import { type Action, isRetryableError } from '../../data/useAction';
import { useStepBack } from '../../hooks/useStepBack';
import { showSuccess } from '../../stores/feedbackStore';
import { ActionError } from './ActionError';
import { AuthStep } from './AuthStep';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  sentCode: SentCode;
  stepNumber?: number;
  /** Must have `showsErrorInline`. */
  submitCode: Action<{ phone: string; code: string }>;
  onResent: (sentCode: SentCode) => void;
  onChangeNumber: () => void;
}

export function CodeStep({
  sentCode,
  stepNumber,
  submitCode,
  onResent,
  onChangeNumber,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { phone } = sentCode;
  const [typedDigits, setTypedDigits] = useState('');
  // A refused code is cleared for the next try. One that never arrived stays for Retry.
  const isRefused =
    typedDigits.length === CODE_LENGTH && !!submitCode.error && !isRetryableError(submitCode.error);
  const digits = isRefused ? '' : typedDigits;

  function handleChange(code: string): void {
    if (submitCode.isPending || code === digits) return;
    setTypedDigits(code);
    if (code.length === CODE_LENGTH) submitCode.run({ phone, code });
  }

  function handleResent(newSentCode: SentCode): void {
    setTypedDigits('');
    submitCode.reset();
    showSuccess(t('auth.code.resent'));
    onResent(newSentCode);
  }

  function handleChangeNumber(): void {
    submitCode.reset();
    onChangeNumber();
  }

  useStepBack(!submitCode.isPending, handleChangeNumber);

  return (
    <AuthStep
      stepNumber={stepNumber}
      title={t('auth.code.title')}
      message={t('auth.code.message', { phone: formatPhoneNumber(phone) })}
    >
      <CodeInput digits={digits} onChange={handleChange} />
      {submitCode.isPending && <Spinner />}
      <ActionError error={submitCode.error} onRetry={() => submitCode.run({ phone, code: digits })} />
      <Row justify="space-between" gap="md" isWrapping>
        <ResendButton sentCode={sentCode} onSent={handleResent} />
        <Button variant="text" label={t('auth.code.changeNumber')} onPress={handleChangeNumber} />
      </Row>
    </AuthStep>
  );
}
