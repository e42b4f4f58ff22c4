import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeywordSearchField } from '../../components/KeywordSearchField';
import { setKeywordInput, useSearchFilterStore } from '../../stores/searchFilterStore';

export function KeywordField(): ReactElement {
  const { t } = useTranslation();
  const keywordInput = useSearchFilterStore((state) => state.keywordInput);
  return (
    <KeywordSearchField
      placeholder={t('search.placeholder')}
      value={keywordInput}
      onChangeText={setKeywordInput}
    />
  );
}
