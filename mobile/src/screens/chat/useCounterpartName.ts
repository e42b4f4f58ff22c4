import type { Pair } from '@engawa/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSession } from '../../data/auth/useSession';

/** Returns a function that names the other side of a pair. */
export function useCounterpartName(): (pair: Pair) => string {
  const { t } = useTranslation();
  const isStudent = useMemberSession().status === 'student';
  return useCallback(
    (pair) => (isStudent ? pair.companyName : pair.studentName || t('chat.deletedUser')),
    [isStudent, t],
  );
}
