import type { Pair } from '@engawa/core';
import type { ReactElement } from 'react';
import { useMemberSession } from '../../data/auth/useSession';
import { StoredAvatar } from '../media/StoredAvatar';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';

/** The company's logo for a student, and the student's photo for a recruiter. */
export function CounterpartPicture({ pair, size }: { pair: Pair; size: number }): ReactElement {
  return useMemberSession().status === 'student' ? (
    <StoredCompanyLogo
      companyId={pair.companyId}
      name={pair.companyName}
      logoKey={pair.companyLogoKey}
      size={size}
    />
  ) : (
    <StoredAvatar name={pair.studentName} photoKey={pair.studentPhotoKey} size={size} />
  );
}
