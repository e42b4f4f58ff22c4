import { CompanyDetailScreen } from '../../screens/companies/CompanyDetailScreen';
import { EditCompanyPageScreen } from '../../screens/companies/EditCompanyPageScreen';
import { EditCompanyProfileScreen } from '../../screens/companies/EditCompanyProfileScreen';
import type { RouteTable } from '../RouteTable';

export type CompanyRouteParams = {
  CompanyDetail: { companyId: string; appliesSearchFilters?: boolean };
  EditCompanyPage: undefined;
  EditCompanyProfile: undefined;
};

export const COMPANY_ROUTES: RouteTable<CompanyRouteParams> = {
  CompanyDetail: { component: CompanyDetailScreen, audience: 'everyone', path: 'companies/:companyId' },
  EditCompanyPage: { component: EditCompanyPageScreen, audience: 'recruiter' },
  EditCompanyProfile: { component: EditCompanyProfileScreen, audience: 'recruiter' },
};
