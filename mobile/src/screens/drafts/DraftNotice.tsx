import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSaveState } from '../../data/drafts/useSaveState';
import { requeueDraft, useDraftStore } from '../../stores/draftStore';
import { ConflictCard, type ConflictCardProps } from './ConflictCard';

/** Says why a draft is not saved. Invalid values get no notice here, because their fields are marked. */
export function DraftNotice({ draftKey, storedVersion }: ConflictCardProps): ReactElement | null {
  const { t } = useTranslation();
  const saveState = useSaveState(draftKey);
  const failureReason = useDraftStore(({ drafts }) => drafts[draftKey]?.failureReason);

  if (saveState === 'conflict') return <ConflictCard draftKey={draftKey} storedVersion={storedVersion} />;
  if (saveState === 'offline') {
    return <Notice tone="neutral" icon="phone-portrait-outline" message={t('resume.drafts.offline')} />;
  }
  if (saveState !== 'failed') return null;
  const hasSpecificCause = failureReason === 'unavailable' || failureReason === 'not_found';
  const cause = hasSpecificCause ? t(`errors.${failureReason}`) : t('resume.drafts.failed');
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={`${cause}\n${t('resume.drafts.keptOnDevice')}`}
      action={{ label: t('common.retry'), onPress: () => requeueDraft(draftKey) }}
    />
  );
}
