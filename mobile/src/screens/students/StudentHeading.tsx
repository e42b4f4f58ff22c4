import type { JobHuntStatus, StudentSummary } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import type { ToneName } from '../../theme/colors';
import { CardHeading } from '../interests/CardHeading';
import { StoredAvatar } from '../media/StoredAvatar';

const STATUS_TONES: Record<JobHuntStatus, ToneName> = {
  not_started: 'neutral',
  searching: 'success',
  interviewing: 'accent',
  offer_received: 'warning',
  done: 'neutral',
};

interface StudentHeadingProps {
  student: Pick<
    StudentSummary,
    'fullName' | 'photoKey' | 'school' | 'faculty' | 'gradYear' | 'jobHuntStatus'
  >;
  avatarSize?: number;
}

export function StudentHeading({ student, avatarSize = 52 }: StudentHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { fullName, photoKey, school, faculty, gradYear, jobHuntStatus } = student;
  return (
    <CardHeading
      picture={<StoredAvatar name={fullName} photoKey={photoKey} size={avatarSize} />}
      title={fullName}
      subtitle={[school, faculty, gradYear && t('students.shortGradYear', { year: gradYear })]
        .filter(Boolean)
        .join(' · ')}
      tag={
        jobHuntStatus && (
          <Tag tone={STATUS_TONES[jobHuntStatus]} label={t(`catalog.jobHuntStatus.${jobHuntStatus}`)} />
        )
      }
    />
  );
}
