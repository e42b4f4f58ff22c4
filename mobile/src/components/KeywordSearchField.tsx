import { isWithinCharacterLimit, MAX_KEYWORD_LENGTH } from '@engawa/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { SearchField } from './SearchField';

/** A `SearchField` that marks a keyword over the limit. */
export function KeywordSearchField(props: ComponentProps<typeof SearchField>): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <SearchField {...props} />
      {!isWithinCharacterLimit(props.value, MAX_KEYWORD_LENGTH) && (
        <FieldError message={t('search.keywordTooLong', { limit: MAX_KEYWORD_LENGTH })} />
      )}
    </Column>
  );
}
