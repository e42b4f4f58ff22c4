import { isWithinCharacterLimit, MAX_KEYWORD_LENGTH } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { FieldError } from '../../components/FieldError';
import { SearchField } from '../../components/SearchField';
import { setKeywordInput, useSearchFilterStore } from '../../stores/searchFilterStore';

export function KeywordField(): ReactElement {
  const { t } = useTranslation();
  const keywordInput = useSearchFilterStore((state) => state.keywordInput);
  return (
    <Column gap="xs">
      <SearchField
        placeholder={t('search.placeholder')}
        value={keywordInput}
        onChangeText={setKeywordInput}
      />
      {!isWithinCharacterLimit(keywordInput, MAX_KEYWORD_LENGTH) && (
        <FieldError message={t('search.keywordTooLong', { limit: MAX_KEYWORD_LENGTH })} />
      )}
    </Column>
  );
}
