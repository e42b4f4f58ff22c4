import { type CallableResponse, getErrorReason } from '@engawa/core';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { callFunction } from '../callFunction';
import { studentKeys } from './studentKeys';

export type StudentView = CallableResponse<'getStudentProfile'>;

export interface StudentViewQuery {
  data: StudentView | undefined;
  error: unknown;
  /** The company may not see this student, or no longer may. */
  isUnavailable: boolean;
  refetch: () => Promise<unknown>;
}

/** A student as the recruiter's company may see them. It is never saved on the device. */
export function useStudentView(studentId: string): StudentViewQuery {
  const { backend } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: studentKeys.view(studentId),
    queryFn: () => callFunction(backend, 'getStudentProfile', { studentId }),
    refetchOnMount: 'always',
  });
  const isUnavailable = getErrorReason(error) === 'student_unavailable';
  return { data: isUnavailable ? undefined : data, error, isUnavailable, refetch };
}
