import type { Interest } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/Touchable';
import { useMemberSession } from '../../data/auth/useSession';
import { StoredAvatar } from '../media/StoredAvatar';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';
import { CardHeading } from './CardHeading';

interface CounterpartHeadingProps {
  interest: Interest;
  subtitle: string;
  tag: ReactElement;
}

/** The other side of an interest. It opens their page, unless the server has closed the interest. */
export function CounterpartHeading({ interest, ...headingProps }: CounterpartHeadingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStudent = useMemberSession().status === 'student';
  const { companyId, companyName, studentId, studentName } = interest;

  const heading = isStudent ? (
    <CardHeading
      {...headingProps}
      title={companyName}
      picture={
        <StoredCompanyLogo companyId={companyId} name={companyName} logoKey={interest.companyLogoKey} />
      }
    />
  ) : (
    <CardHeading
      {...headingProps}
      title={studentName || t('chat.deletedUser')}
      picture={<StoredAvatar name={studentName} photoKey={interest.studentPhotoKey} />}
    />
  );
  if (interest.closureReason !== null) return heading;

  function openCounterpart(): void {
    if (isStudent) navigation.navigate('CompanyDetail', { companyId });
    else navigation.navigate('StudentDetail', { studentId });
  }
  return <Touchable onPress={openCounterpart}>{heading}</Touchable>;
}
