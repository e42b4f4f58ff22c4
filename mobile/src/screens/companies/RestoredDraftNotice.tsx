import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { discardDraft, getDraft } from '../../stores/draftStore';
import { requestConfirmation } from '../../stores/feedbackStore';

/** Says that a form opened with changes from an earlier visit, and offers to discard them. */
export function RestoredDraftNotice({ draftKey }: { draftKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isRestored, setIsRestored] = useState(() => getDraft(draftKey) !== undefined);
  if (!isRestored) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('companies.draft.discardTitle'),
      message: t('companies.draft.discardMessage'),
      confirmLabel: t('companies.draft.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft(draftKey);
    setIsRestored(false);
  }

  return (
    <Notice
      tone="accent"
      icon="create-outline"
      message={t('companies.draft.restored')}
      action={{ label: t('companies.draft.discard'), onPress: () => void confirmDiscard() }}
    />
  );
}
