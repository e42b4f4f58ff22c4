import { useOptionalMemberSession } from '../data/auth/useSession';
import { type GatedAction, openSignUpSheet } from '../stores/signUpSheetStore';

/** Returns a function that runs `performAction` for a member, and opens the sign-up sheet for anyone else. */
export function useSignUpGate(): (gatedAction: GatedAction, performAction: () => void) => void {
  const member = useOptionalMemberSession();
  return (gatedAction, performAction) => {
    if (member) performAction();
    else openSignUpSheet(gatedAction);
  };
}
