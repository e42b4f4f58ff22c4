import { useSession } from '../../data/auth/useSession';

export interface PairProps {
  companyId: string;
  /** Omitted on a company's page. */
  studentId?: string;
}

/** Whom the viewer can block or report: nobody for a guest, or for a recruiter on a company's page. */
export function useCounterpartId({ companyId, studentId }: PairProps): string | undefined {
  const { status } = useSession();
  if (status === 'student') return companyId;
  return status === 'recruiter' ? studentId : undefined;
}
