import type { RouteTable } from '../RouteTable';

export type CompanyRouteParams = {
  CompanyDetail: { companyId: string };
};

export const COMPANY_ROUTES: RouteTable<CompanyRouteParams> = {};
