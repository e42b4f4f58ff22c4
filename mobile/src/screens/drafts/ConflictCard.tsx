import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { discardDraft, requeueDraft } from '../../stores/draftStore';
import { requestConfirmation } from '../../stores/feedbackStore';

const RESOLVERS = { keepDraft: requeueDraft, useStored: discardDraft };

export interface ConflictCardProps {
  draftKey: string;
  /** A read-only view of what the server has. */
  storedVersion: ReactNode;
}

/** Lets the user choose between this device's draft and a newer edit from another device. */
export function ConflictCard({ draftKey, storedVersion }: ConflictCardProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function resolveConflict(choice: keyof typeof RESOLVERS): Promise<void> {
    setIsSheetOpen(false);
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
      <Button size="medium" label={t('resume.drafts.showStored')} onPress={() => setIsSheetOpen(true)} />
      <Button
        variant="secondary"
        size="medium"
        label={t('resume.drafts.keepDraft.label')}
        onPress={() => void resolveConflict('keepDraft')}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('resume.drafts.storedTitle')}
        footer={
          <Button
            label={t('resume.drafts.useStored.label')}
            onPress={() => void resolveConflict('useStored')}
          />
        }
      >
        {storedVersion}
      </Sheet>
    </Card>
  );
}
