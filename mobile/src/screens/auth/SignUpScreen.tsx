import type { ReactElement } from 'react';
import { useSession } from '../../data/auth/useSession';
import type { ScreenProps } from '../../navigation/rootParams';
import { LogInSteps } from './LogInSteps';
import { ProfileSetupStep } from './ProfileSetupStep';
import { RoleStep } from './RoleStep';
import { SessionLoadingScreen } from './SessionLoadingScreen';

/**
 * The step follows from the session, so someone who quits resumes where they stopped. A finished session
 * has no such route, which returns the user to the screen under it.
 */
export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const session = useSession();
  if (session.status === 'guest') return <LogInSteps intent={route.params?.intent ?? 'signUp'} />;
  if (session.status !== 'onboarding') return <SessionLoadingScreen />;
  return session.step === 'role' ? <RoleStep /> : <ProfileSetupStep userId={session.userId} />;
}
