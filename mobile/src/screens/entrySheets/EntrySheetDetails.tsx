import type { EntrySheetContent } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CharacterCounter } from '../../components/CharacterCounter';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';

/** The questions and answers, read-only. */
export function EntrySheetDetails({ entrySheet }: { entrySheet: EntrySheetContent }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {entrySheet.questions.map(({ q, a, characterLimit }, index) => (
        <Card key={index}>
          <Text role="heading" weight="bold">
            {q}
          </Text>
          {a.trim() === '' ? (
            <Text color="muted">{t('entrySheets.noAnswer')}</Text>
          ) : (
            <Text selectable>{a}</Text>
          )}
          {characterLimit !== null && <CharacterCounter text={a} limit={characterLimit} />}
        </Card>
      ))}
    </Column>
  );
}
