import type { ParamListBase } from '@react-navigation/native';
import type { ComponentType } from 'react';

/**
 * Who has a route. A `visitor` has not finished signing up, a `member` has either role, and an
 * `accountHolder` is a member or a restricted user.
 */
export type Audience =
  'everyone' | 'visitor' | 'accountHolder' | 'restricted' | 'member' | 'student' | 'recruiter';

export interface RouteDefinition {
  /** A screen that takes no props, or `ScreenProps<'Name'>`. */
  component: ComponentType<never>;
  audience: Audience;
  /** The deep link, after `engawa://`. */
  path?: string;
}

export type RouteTable<Params extends ParamListBase> = Record<keyof Params, RouteDefinition>;
