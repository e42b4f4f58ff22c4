import { formatPhoneNumber, phoneFormSchema } from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { type SentCode, useRequestCode } from '../../data/auth/useVerification';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionError } from './ActionError';
import { AuthStep } from './AuthStep';

interface PhoneStepProps {
  title: string;
  message: string;
  stepNumber?: number;
  /** The number that the user came back to correct. */
  previousPhone?: string;
  onSent: (sentCode: SentCode) => void;
  children?: ReactNode;
}

export function PhoneStep({ previousPhone, onSent, children, ...stepProps }: PhoneStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestCode = useRequestCode({ onSuccess: onSent, showsErrorInline: true });
  const form = useForm({
    resolver: zodResolver(phoneFormSchema),
    mode: 'onTouched',
    defaultValues: { phone: previousPhone ? formatPhoneNumber(previousPhone) : '' },
  });

  function handleSubmit(): void {
    void form.handleSubmit(({ phone }) => requestCode.run(phone))();
  }

  return (
    <AuthStep
      {...stepProps}
      footer={
        <Button
          label={t('auth.phone.sendCode')}
          onPress={handleSubmit}
          isLoading={requestCode.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="phone"
        label={t('auth.phone.label')}
        hint={t('auth.phone.hint')}
        placeholder="090-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={handleSubmit}
      />
      <ActionError error={requestCode.error} onRetry={handleSubmit} />
      {children}
    </AuthStep>
  );
}
