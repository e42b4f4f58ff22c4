import { countCharacters } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const characterCount = countCharacters(text);
  const excessCount = characterCount - limit;
  return (
    <Text variant="caption" color={excessCount > 0 ? 'danger' : 'muted'} align="right">
      {t('common.characterCount', { characterCount, limit })}
      {excessCount > 0 && ` · ${t('common.charactersOver', { excessCount })}`}
    </Text>
  );
}
