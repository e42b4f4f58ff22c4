import { useSession } from '../data/auth/useSession';
import { type GatedAction, openSignUpSheet } from '../stores/signUpSheetStore';

/** Returns a function that runs `performAction` for a member, and opens the sign-up sheet for anyone else. */
export function useSignUpGate(): (gatedAction: GatedAction, performAction: () => void) => void {
  const { status } = useSession();
  return (gatedAction, performAction) => {
    if (status === 'student' || status === 'recruiter') performAction();
    else openSignUpSheet(gatedAction);
  };
}
