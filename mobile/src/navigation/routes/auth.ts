import { ChangePhoneScreen } from '../../screens/auth/ChangePhoneScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { RouteTable } from '../RouteTable';

export type AuthRouteParams = {
  Welcome: undefined;
  SignUp: { intent: 'signUp' | 'logIn' } | undefined;
  ChangePhone: undefined;
};

export const AUTH_ROUTES: RouteTable<AuthRouteParams> = {
  Welcome: { component: WelcomeScreen, audience: 'visitor' },
  SignUp: { component: SignUpScreen, audience: 'visitor' },
  ChangePhone: { component: ChangePhoneScreen, audience: 'accountHolder' },
};
