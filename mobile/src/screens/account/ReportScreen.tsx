import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS, reportFormSchema } from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Column } from '../../components/Column';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMemberSession } from '../../data/auth/useSession';
import { useCallable } from '../../data/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/rootParams';
import { ReportSentView } from './ReportSentView';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const role = useMemberSession().status;
  const isOnline = useIsOnline();
  const [requestId] = useState(randomUUID);
  const [isSent, setIsSent] = useState(false);
  const sendReport = useCallable('reportCounterpart', { onSuccess: () => setIsSent(true) });
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    mode: 'onTouched',
    defaultValues: { comment: '' },
  });
  useDiscardGuard(Boolean(form.formState.dirtyFields.comment) && !isSent);

  function handleSubmit(): void {
    void form.handleSubmit((fields) => sendReport.run({ ...fields, ...route.params, requestId }))();
  }

  if (isSent) return <ReportSentView counterpartId={route.params.counterpartId} />;
  return (
    <Screen
      title={t(`account.report.${role}.title`)}
      footer={
        <Button
          label={t('account.report.send')}
          onPress={handleSubmit}
          isLoading={sendReport.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      <Text color="muted">{t(`account.report.${role}.introduction`)}</Text>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <Column gap="sm" role="radiogroup" aria-label={t('account.report.reasonLabel')}>
            <Text variant="label">{t('account.report.reasonLabel')}</Text>
            {fieldState.invalid && <FieldError message={t('account.report.reasonMissing')} />}
            {REPORT_REASONS.map((reason) => (
              <ChoiceRow
                key={reason}
                title={t(`account.report.reasons.${reason}`)}
                isSelected={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </Column>
        )}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label={t('account.report.comment')}
        placeholder={t('account.report.commentExample')}
        characterLimit={MAX_REPORT_COMMENT_LENGTH}
        isMultiline
        isOptional
      />
    </Screen>
  );
}
