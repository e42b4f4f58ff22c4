import { countDaysUntilDeadline, type PostingSummary } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import { useNow } from '../../hooks/useNow';

const URGENT_DAY_COUNT = 7;

/** The days left to apply, or why nobody can. Nothing for an open posting without a deadline. */
export function PostingStatusTag({ posting }: { posting: PostingSummary }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  if (posting.status !== 'open') return <Tag label={t(`postings.status.${posting.status}`)} />;
  if (posting.deadline === null) return null;
  const dayCount = countDaysUntilDeadline(posting.deadline, now);
  if (dayCount < 0) return <Tag label={t('postings.status.expired')} />;
  if (dayCount === 0) return <Tag tone="danger" label={t('postings.lastDay')} />;
  return (
    <Tag
      tone={dayCount <= URGENT_DAY_COUNT ? 'warning' : 'neutral'}
      label={t('postings.daysLeft', { count: dayCount })}
    />
  );
}
