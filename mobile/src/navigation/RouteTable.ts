import type { ParamListBase } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** Who has a route. `visitor` is anyone who has not finished signing up; `member` is either role. */
export type Audience = 'everyone' | 'visitor' | 'member' | 'student' | 'recruiter';

export interface RouteDefinition {
  /** A screen that takes no props, or `ScreenProps<'Name'>`. */
  component: ComponentType<never>;
  audience: Audience;
  /** The deep link, after `engawa://`. */
  path?: string;
}

export type RouteTable<Params extends ParamListBase> = { [Name in keyof Params]?: RouteDefinition };
