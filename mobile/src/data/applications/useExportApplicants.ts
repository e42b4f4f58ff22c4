import {
  buildApplicantCsv,
  buildFileName,
  exportedApplicationSchema,
  getJapanDate,
  type Posting,
} from '@engawa/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/useServices';
import { fetchDocuments } from '../documents';
import { type Action, useAction } from '../useAction';
import { buildApplicantQuery } from './useApplicants';

/** Shares every application to a posting, whatever its status, as a CSV file. */
export function useExportApplicants(): Action<Posting> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { backend, fileSharer } = useServices();

  return useAction(async (posting: Posting) => {
    const applicantQuery = buildApplicantQuery(backend.firestore, posting);
    const content = buildApplicantCsv(await fetchDocuments(applicantQuery, exportedApplicationSchema), {
      language,
      deletedUser: t('chat.deletedUser'),
      getColumnLabel: (column) => t(`applications.csvColumn.${column}`),
      getStageLabel: (stage) => t(`applications.stage.${stage}`),
    });
    const title = t('applications.company.csvTitle', { title: posting.title });
    const fileName = buildFileName(title, getJapanDate(Date.now()), 'csv');
    await fileSharer.shareText({ fileName, mimeType: 'text/csv', content });
  });
}
