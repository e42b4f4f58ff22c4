import type { ApplicationStatus } from '@engawa/core';

export const applicationKeys = {
  detail: (applicationId: string) => ['applications', 'detail', applicationId] as const,
  overview: (applicationId: string) => ['applications', 'overview', applicationId] as const,
  applicant: (applicationId: string) => ['applications', 'applicant', applicationId] as const,
  byStudent: (studentId: string) => ['applications', 'student', studentId] as const,
  activeByStudent: (studentId: string) => ['applications', 'active', studentId] as const,
  byPosting: (postingId: string, status: ApplicationStatus | null) =>
    ['applications', 'posting', postingId, status] as const,
  counts: (companyId: string) => ['applications', 'counts', companyId] as const,
};
