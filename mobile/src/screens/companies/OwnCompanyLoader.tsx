import type { Company } from '@engawa/core';
import type { ReactElement } from 'react';
import { LoadingScreen } from '../../components/LoadingScreen';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useCompany } from '../../data/companies/useCompany';

interface OwnCompanyLoaderProps {
  title: string;
  children: (company: Company) => ReactElement;
}

/** Shows the loading and error states until a form can start from the recruiter's company. */
export function OwnCompanyLoader({ title, children }: OwnCompanyLoaderProps): ReactElement {
  const companyQuery = useCompany(useRecruiterSession().companyId);
  if (companyQuery.data) return children(companyQuery.data);
  return <LoadingScreen title={title} query={companyQuery} />;
}
