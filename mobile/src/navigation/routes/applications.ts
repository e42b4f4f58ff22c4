import type { RouteTable } from '../RouteTable';

export type ApplicationRouteParams = {
  Apply: { postingId: string };
  MyApplications: undefined;
  MyApplication: { applicationId: string };
  ApplicationReview: { applicationId: string };
  ApplicationPdf: { applicationId: string };
};

export const APPLICATION_ROUTES: RouteTable<ApplicationRouteParams> = {};
