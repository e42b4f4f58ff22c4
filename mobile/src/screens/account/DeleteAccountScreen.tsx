import { getErrorReason } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDeletionPreview } from '../../data/account/useDeletionPreview';
import { useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/rootParams';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { ActionError } from '../auth/ActionError';
import { DeletionSummary } from './DeletionSummary';

/** `SessionProvider` ends the login on every device when it sees `deletedAt`. */
export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const previewQuery = useDeletionPreview();
  const companyEffect = previewQuery.data?.companyEffect;
  const closesCompany = companyEffect === 'closes_company';
  const deleteAccount = useCallable('deleteAccount', {
    // After a lost response the listener still ends the login, and a snackbar would outlive this screen.
    showsErrorInline: true,
    onSuccess: () => showSuccess(t('account.deletion.done')),
    onError: (error) => {
      if (['conflict', 'last_admin'].includes(getErrorReason(error))) void previewQuery.refetch();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(closesCompany ? 'account.deletion.confirmClosureTitle' : 'account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.run({ closesCompany });
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        (companyEffect === 'none' || closesCompany) && (
          <>
            <ActionError error={deleteAccount.error} onRetry={() => deleteAccount.run({ closesCompany })} />
            <Button
              variant="danger"
              label={t(closesCompany ? 'account.deletion.closeAndDelete' : 'account.deletion.action')}
              onPress={() => void confirmDeletion()}
              isLoading={deleteAccount.isPending}
              isDisabled={!isOnline}
            />
          </>
        )
      }
    >
      <QueryView query={previewQuery} skeleton="card">
        {(preview) =>
          preview.companyEffect === 'handover_required' ? (
            <EmptyState
              tone="warning"
              icon="people"
              title={t('account.deletion.handover.title')}
              message={t('account.deletion.handover.message')}
              action={{
                label: t('account.deletion.handover.action'),
                variant: 'primary',
                // Replaced, so that this screen is opened and loaded again after the handover.
                onPress: () => navigation.replace('Staff'),
              }}
            />
          ) : (
            <DeletionSummary preview={preview} />
          )
        }
      </QueryView>
    </Screen>
  );
}
