import type { StudentSummary } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeading } from '../interests/CardHeading';
import { StoredAvatar } from '../media/StoredAvatar';
import { describeEducation } from './describeEducation';
import { JobHuntStatusTag } from './JobHuntStatusTag';

interface StudentHeadingProps {
  student: Pick<
    StudentSummary,
    'fullName' | 'photoKey' | 'school' | 'faculty' | 'gradYear' | 'jobHuntStatus'
  >;
}

export function StudentHeading({ student }: StudentHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { fullName, photoKey, jobHuntStatus } = student;
  return (
    <CardHeading
      picture={<StoredAvatar name={fullName} photoKey={photoKey} size={52} />}
      title={fullName}
      subtitle={describeEducation(t, student)}
      tag={jobHuntStatus && <JobHuntStatusTag status={jobHuntStatus} />}
    />
  );
}
