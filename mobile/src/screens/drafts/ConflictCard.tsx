import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { discardDraft, requeueDraft } from '../../stores/draftStore';
import { requestConfirmation } from '../../stores/feedbackStore';

const RESOLVERS = { keepDraft: requeueDraft, useStored: discardDraft };

/** Lets the user choose between this device's draft and a newer edit from another device. */
export function ConflictCard({ draftKey }: { draftKey: string }): ReactElement {
  const { t } = useTranslation();

  async function resolveConflict(choice: keyof typeof RESOLVERS): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`resume.drafts.${choice}.title`),
      message: t(`resume.drafts.${choice}.message`),
      confirmLabel: t('resume.drafts.replace'),
      isDestructive: true,
    });
    if (isConfirmed) RESOLVERS[choice](draftKey);
  }

  return (
    <Card>
      <Notice tone="warning" icon="git-compare-outline" message={t('resume.drafts.conflict')} />
      {(['keepDraft', 'useStored'] as const).map((choice) => (
        <Button
          key={choice}
          variant="secondary"
          size="medium"
          label={t(`resume.drafts.${choice}.label`)}
          onPress={() => void resolveConflict(choice)}
        />
      ))}
    </Card>
  );
}
