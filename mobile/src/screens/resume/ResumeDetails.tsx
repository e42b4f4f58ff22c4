import type { CompanyProfileView, Resume, ResumeSnapshot } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useCatalog } from '../../i18n/useCatalog';
import { HistoryDetails } from './HistoryDetails';
import { PersonalDetails } from './PersonalDetails';

function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  if (text.trim() === '') return null;
  return (
    <Section title={title}>
      <Text selectable>{text.trim()}</Text>
    </Section>
  );
}

/** The filled sections of a résumé, read-only. The screen around it shows the name, photo and media. */
export function ResumeDetails({
  resume,
}: {
  resume: CompanyProfileView | Resume | ResumeSnapshot;
}): ReactElement {
  const { t } = useTranslation();
  const { getCriterionLabel } = useCatalog();
  const fullResume = 'motivation' in resume ? resume : null;
  return (
    <Column gap="lg">
      {'phone' in resume && <PersonalDetails resume={resume} />}
      {resume.jobHuntStatus && (
        <Section title={t('resume.sections.jobHuntStatus.title')}>
          <Tag tone="accent" label={t(`catalog.jobHuntStatus.${resume.jobHuntStatus}`)} />
        </Section>
      )}
      {resume.criteria.length > 0 && (
        <Section title={t('resume.sections.criteria.title')}>
          <Row gap="sm" isWrapping>
            {resume.criteria.map((criterion) => (
              <Tag key={criterion} label={getCriterionLabel(criterion)} />
            ))}
          </Row>
        </Section>
      )}
      <TextSection title={t('resume.fields.motivation')} text={fullResume?.motivation ?? ''} />
      <TextSection title={t('resume.sections.selfPr.title')} text={resume.selfPr} />
      <HistoryDetails resume={resume} />
      <TextSection title={t('resume.fields.requests')} text={fullResume?.requests ?? ''} />
    </Column>
  );
}
