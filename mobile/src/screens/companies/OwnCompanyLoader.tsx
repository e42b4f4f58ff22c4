import type { Company } from '@engawa/core';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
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
  return (
    <Screen title={title}>
      <QueryView query={companyQuery} skeleton="detail">
        {() => null}
      </QueryView>
    </Screen>
  );
}
