import { getJapanDate } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { useApplication } from '../../data/applications/useApplication';
import type { ScreenProps } from '../../navigation/rootParams';
import { ResumePdfPreview } from '../resumePdf/ResumePdfPreview';

export function ApplicationPdfScreen({ route }: ScreenProps<'ApplicationPdf'>): ReactElement {
  const { t } = useTranslation();
  const title = t('applications.resumePdf');
  const applicationQuery = useApplication(route.params.applicationId);
  if (!applicationQuery.data) return <LoadingScreen title={title} query={applicationQuery} />;

  const { resume, createdAt } = applicationQuery.data;
  return (
    <Screen title={title} isScrollable={false}>
      {resume ? (
        // The QR token is not part of an application: the student can void it at any time.
        <ResumePdfPreview resume={resume} qrUrl={null} issueDate={getJapanDate(createdAt)} />
      ) : (
        <EmptyState tone="neutral" icon="person" title={t('applications.company.deletedContent')} />
      )}
    </Screen>
  );
}
