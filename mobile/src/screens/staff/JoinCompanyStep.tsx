import { joinCompanySchema } from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionError } from '../auth/ActionError';
import { AuthStep } from '../auth/AuthStep';
import { OperatorContactCard } from '../auth/OperatorContactCard';

interface JoinCompanyStepProps {
  stepNumber?: number;
  onBack?: () => void;
}

export function JoinCompanyStep({ stepNumber, onBack }: JoinCompanyStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const joinCompany = useCallable('joinCompany', { showsErrorInline: true });
  const form = useForm({
    resolver: zodResolver(joinCompanySchema),
    mode: 'onTouched',
    defaultValues: { inviteCode: '', displayName: '', title: '' },
  });

  function handleSubmit(): void {
    void form.handleSubmit((request) => joinCompany.run(request))();
  }

  return (
    <AuthStep
      stepNumber={stepNumber}
      onBack={onBack}
      title={t('staff.join.title')}
      message={t('staff.join.message')}
      footer={
        <>
          <ActionError error={joinCompany.error} onRetry={handleSubmit} />
          <Button
            label={t('staff.join.submit')}
            onPress={handleSubmit}
            isLoading={joinCompany.isPending}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('staff.join.inviteCode')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('staff.displayName')}
        hint={t('staff.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('title')}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('staff.jobTitle')}
        placeholder={t('staff.jobTitleExample')}
        isOptional
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
      <OperatorContactCard title={t('staff.join.noCode')} />
    </AuthStep>
  );
}
