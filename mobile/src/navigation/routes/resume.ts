import type { RouteTable } from '../RouteTable';

export type ResumeRouteParams = {
  ResumeSection: { section: 'basicInfo' };
};

export const RESUME_ROUTES: RouteTable<ResumeRouteParams> = {};
