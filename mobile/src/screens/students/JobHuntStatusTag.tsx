import type { JobHuntStatus } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import type { ToneName } from '../../theme/colors';

const STATUS_TONES: Record<JobHuntStatus, ToneName> = {
  not_started: 'neutral',
  searching: 'success',
  interviewing: 'accent',
  offer_received: 'warning',
  done: 'neutral',
};

export function JobHuntStatusTag({ status }: { status: JobHuntStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]} label={t(`catalog.jobHuntStatus.${status}`)} />;
}
