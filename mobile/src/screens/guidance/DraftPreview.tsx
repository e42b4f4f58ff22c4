import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CharacterCounter } from '../../components/CharacterCounter';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';

export function DraftPreview({
  draft,
  characterLimit,
}: {
  draft: string;
  characterLimit: number;
}): ReactElement {
  const { t } = useTranslation();
  if (draft === '') return <EmptyState icon="create" title={t('guidance.draftEmpty')} />;
  return (
    <>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {t('guidance.draftTitle')}
        </Text>
        <Text color="muted">{t('guidance.draftIntro')}</Text>
      </Column>
      <Card>
        <Text>{draft}</Text>
        <CharacterCounter text={draft} limit={characterLimit} />
      </Card>
    </>
  );
}
