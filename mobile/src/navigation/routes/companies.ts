import { CompanyDetailScreen } from '../../screens/companies/CompanyDetailScreen';
import type { RouteTable } from '../RouteTable';

export type CompanyRouteParams = {
  CompanyDetail: { companyId: string; appliesSearchFilters?: boolean };
};

export const COMPANY_ROUTES: RouteTable<CompanyRouteParams> = {
  CompanyDetail: { component: CompanyDetailScreen, audience: 'everyone', path: 'companies/:companyId' },
};
