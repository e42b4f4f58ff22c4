import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRemainingOfferCount } from '../../data/interests/useRemainingOfferCount';

export function OfferQuotaNotice(): ReactElement | null {
  const { t } = useTranslation();
  const remainingCount = useRemainingOfferCount();
  if (remainingCount === undefined) return null;
  return remainingCount === 0 ? (
    <Notice tone="warning" icon="alert-circle-outline" message={t('interests.offer.noneLeft')} />
  ) : (
    <Notice
      tone="neutral"
      icon="mail-outline"
      message={t('interests.offer.left', { count: remainingCount })}
    />
  );
}
