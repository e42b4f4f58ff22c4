import type { RouteTable } from '../RouteTable';

export type AuthRouteParams = {
  Welcome: undefined;
  SignUp: { intent: 'signUp' | 'logIn' };
  ChangePhone: undefined;
};

export const AUTH_ROUTES: RouteTable<AuthRouteParams> = {};
