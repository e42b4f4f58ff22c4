import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

export function ExclusiveTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag tone="offer" icon="sparkles" label={t('postings.exclusive')} />;
}
