import { getErrorReason } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CodeSubmission, type SentCode, useLogIn } from '../../data/auth/useVerification';
import { LegalLinks } from '../account/LegalLinks';
import { AccountNameStep } from './AccountNameStep';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

type Step =
  | { name: 'phone'; previousPhone?: string }
  | { name: 'code'; sentCode: SentCode }
  | { name: 'accountName'; sentCode: SentCode; submission: CodeSubmission };

/** Signing up and logging in are the same steps, so that nothing shows whether a number has an account. */
export function LogInSteps({ intent }: { intent: 'signUp' | 'logIn' }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: 'phone' });
  const isSigningUp = intent === 'signUp';

  function showCodeStep(sentCode: SentCode): void {
    setStep({ name: 'code', sentCode });
  }

  const logIn = useLogIn((error, submission) => {
    if (step.name === 'phone') return;
    const reason = getErrorReason(error);
    if (reason === 'name_required') setStep({ name: 'accountName', sentCode: step.sentCode, submission });
    if (reason === 'code_expired' || reason === 'code_locked') showCodeStep(step.sentCode);
  });

  if (step.name === 'accountName') {
    return (
      <AccountNameStep
        submission={step.submission}
        logIn={logIn}
        hasFailed={getErrorReason(logIn.error) !== 'name_required'}
      />
    );
  }
  if (step.name === 'code') {
    return (
      <CodeStep
        sentCode={step.sentCode}
        stepNumber={isSigningUp ? 2 : undefined}
        submitCode={logIn}
        onResent={showCodeStep}
        onChangeNumber={() => setStep({ name: 'phone', previousPhone: step.sentCode.phone })}
      />
    );
  }
  return (
    <PhoneStep
      title={t(`auth.phone.${intent}Title`)}
      message={t(`auth.phone.${intent}Message`)}
      stepNumber={isSigningUp ? 1 : undefined}
      previousPhone={step.previousPhone}
      onSent={showCodeStep}
    >
      <LegalLinks />
    </PhoneStep>
  );
}
