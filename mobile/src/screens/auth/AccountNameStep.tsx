import { accountNameFormSchema, DORMANT_ACCOUNT_DAYS } from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import type { CodeSubmission } from '../../data/auth/useVerification';
import type { Action } from '../../data/useAction';
import { requestConfirmation } from '../../stores/feedbackStore';
import { ActionError } from './ActionError';
import { AuthStep } from './AuthStep';

interface AccountNameStepProps {
  submission: CodeSubmission;
  logIn: Action<CodeSubmission>;
  hasFailed: boolean;
}

/** Shown for an account that has been unused for so long that its number may have a new owner. */
export function AccountNameStep({ submission, logIn, hasFailed }: AccountNameStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(accountNameFormSchema), defaultValues: { accountName: '' } });

  function handleSubmit(): void {
    void form.handleSubmit(({ accountName }) => logIn.run({ ...submission, accountName }))();
  }

  async function handleStartNewAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.accountName.newAccountTitle'),
      message: t('auth.accountName.newAccountMessage'),
      confirmLabel: t('auth.accountName.newAccount'),
      isDestructive: true,
    });
    if (isConfirmed) logIn.run({ ...submission, startsNewAccount: true });
  }

  return (
    <AuthStep
      title={t('auth.accountName.title')}
      message={t('auth.accountName.message', { dayCount: DORMANT_ACCOUNT_DAYS })}
      footer={<Button label={t('auth.logIn')} onPress={handleSubmit} isLoading={logIn.isPending} />}
    >
      <FormTextField
        control={form.control}
        name="accountName"
        label={t('auth.accountName.label')}
        autoComplete="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
      {hasFailed && <ActionError error={logIn.error} onRetry={() => logIn.run(logIn.input ?? submission)} />}
      <Button
        variant="text"
        label={t('auth.accountName.notMine')}
        onPress={() => void handleStartNewAccount()}
      />
    </AuthStep>
  );
}
