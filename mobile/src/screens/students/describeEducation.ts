import type { StudentSummary } from '@engawa/core';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

export function describeEducation(
  t: TFunction,
  { school, faculty, gradYear }: Pick<StudentSummary, 'school' | 'faculty' | 'gradYear'>,
): string {
  return compact([school, faculty, gradYear && t('students.shortGradYear', { year: gradYear })]).join(' · ');
}
