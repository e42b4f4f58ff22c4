import { useServices } from '../../services/useServices';
import { type Action, type ActionOptions, useAction } from '../useAction';
import {
  type StudentDecision,
  type Submission,
  submitApplication,
  writeStudentDecision,
} from './applicationWrites';

export function useSubmitApplication(options: ActionOptions<Submission, void>): Action<Submission> {
  const { backend } = useServices();
  return useAction((submission: Submission) => submitApplication(backend, submission), options);
}

export function useStudentDecision(
  applicationId: string,
  options: ActionOptions<StudentDecision, void>,
): Action<StudentDecision> {
  const { backend } = useServices();
  return useAction(
    (decision: StudentDecision) => writeStudentDecision(backend, applicationId, decision),
    options,
  );
}
