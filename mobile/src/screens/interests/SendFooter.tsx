import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { InterestForm } from './useInterestForm';

interface SendFooterProps {
  form: InterestForm;
  label: string;
  isDisabled?: boolean;
}

export function SendFooter({ form, label, isDisabled = false }: SendFooterProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  return (
    <>
      {!!form.error && <Notice tone="danger" icon="alert-circle" message={getErrorMessage(form.error)} />}
      <Button
        icon="paper-plane"
        label={label}
        isLoading={form.isSending}
        isDisabled={!form.isSending && (isDisabled || !isOnline)}
        onPress={form.submitForm}
      />
    </>
  );
}
