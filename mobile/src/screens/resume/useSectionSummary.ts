import { countCharacters, type Resume, type ResumeSectionName } from '@engawa/core';
import { compact, sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../i18n/useCatalog';

/** One line on what a section holds. Empty when it holds nothing. */
export function useSectionSummary(resume: Resume, section: ResumeSectionName): string {
  const { t } = useTranslation();
  const { getCriterionLabel } = useCatalog();

  function summarizeList([label = '', ...otherLabels]: string[], isNone = false): string {
    if (isNone) return t('resume.none');
    return otherLabels.length === 0
      ? label
      : t('resume.listSummary', { label, otherCount: otherLabels.length });
  }

  function summarizeText(text: string): string {
    return text.trim() && t('resume.characterCount', { count: countCharacters(text) });
  }

  const summarizers: Record<ResumeSectionName, () => string> = {
    basicInfo: () =>
      compact([resume.fullName, resume.gradYear && t('catalog.gradYear', { year: resume.gradYear })]).join(
        ' · ',
      ),
    education: () => sortBy(resume.education, ['from']).at(-1)?.school ?? '',
    workHistory: () =>
      summarizeList(
        resume.workHistory.map((row) => row.employer),
        resume.hasNoWorkHistory,
      ),
    qualifications: () =>
      summarizeList(
        resume.qualifications.map((row) => row.name),
        resume.hasNoQualifications,
      ),
    selfPr: () => summarizeText(resume.selfPr),
    jobHuntStatus: () => (resume.jobHuntStatus ? t(`catalog.jobHuntStatus.${resume.jobHuntStatus}`) : ''),
    criteria: () => summarizeList(resume.criteria.map(getCriterionLabel)),
    motivation: () => summarizeText(resume.motivation + resume.requests),
  };
  return summarizers[section]();
}
