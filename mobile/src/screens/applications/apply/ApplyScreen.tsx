import { canSubmitApplication, type Posting } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { useExistingApplication } from '../../../data/applications/useApplication';
import { useCompany } from '../../../data/companies/useCompany';
import { useEntrySheets } from '../../../data/entrySheets/useEntrySheets';
import { usePosting } from '../../../data/postings/usePosting';
import type { ScreenProps } from '../../../navigation/rootParams';
import { ApplySteps } from './ApplySteps';

export function ApplyScreen({ route }: ScreenProps<'Apply'>): ReactElement {
  const { t } = useTranslation();
  const postingQuery = usePosting(route.params.postingId);
  if (!postingQuery.data) return <LoadingScreen title={t('applications.apply.title')} query={postingQuery} />;
  return <ApplyStepsLoader posting={postingQuery.data} />;
}

function ApplyStepsLoader({ posting }: { posting: Posting }): ReactElement {
  const { t } = useTranslation();
  const title = t('applications.apply.title');
  const companyQuery = useCompany(posting.companyId);
  const entrySheetsQuery = useEntrySheets();
  const applicationQuery = useExistingApplication(posting.id);
  if (!companyQuery.data) return <LoadingScreen title={title} query={companyQuery} />;
  if (!entrySheetsQuery.data) return <LoadingScreen title={title} query={entrySheetsQuery} />;
  if (applicationQuery.data === undefined) return <LoadingScreen title={title} query={applicationQuery} />;
  return (
    <ApplySteps
      posting={posting}
      company={companyQuery.data}
      entrySheets={entrySheetsQuery.data}
      hasApplied={!canSubmitApplication(applicationQuery.data)}
    />
  );
}
