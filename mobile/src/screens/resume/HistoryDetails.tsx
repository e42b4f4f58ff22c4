import type { CompanyProfileView } from '@engawa/core';
import { compact, orderBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../i18n/useDateFormat';

type History = Pick<
  CompanyProfileView,
  'education' | 'workHistory' | 'hasNoWorkHistory' | 'qualifications' | 'hasNoQualifications'
>;

interface RowsSectionProps {
  section: 'education' | 'workHistory' | 'qualifications';
  rows: { id: string; date: string; title: string; details: (string | false)[] }[];
  isNone?: boolean;
}

function RowsSection({ section, rows, isNone = false }: RowsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0 && !isNone) return null;
  return (
    <Section title={t(`resume.sections.${section}.title`)}>
      {rows.length === 0 ? (
        <Text color="muted">{t('resume.none')}</Text>
      ) : (
        <ListGroup>
          {orderBy(rows, ['date'], ['desc']).map(({ id, title, details }) => (
            <ListRow key={id} title={title} subtitle={compact(details).join(' · ')} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

/** Education, work history and qualifications, newest first. */
export function HistoryDetails({ resume }: { resume: History }): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();

  function formatPeriod({ from, to }: { from: string; to: string | null }): string {
    return t('resume.period', {
      from: formatAs(from, 'month'),
      to: to === null ? t('resume.present') : formatAs(to, 'month'),
    });
  }

  return (
    <>
      <RowsSection
        section="education"
        rows={resume.education.map((row) => ({
          id: row.id,
          date: row.from,
          title: row.school,
          details: [
            formatPeriod(row),
            row.outcome === 'withdrawal' && t('resume.education.outcomes.withdrawal'),
          ],
        }))}
      />
      <RowsSection
        section="workHistory"
        isNone={resume.hasNoWorkHistory}
        rows={resume.workHistory.map((row) => ({
          id: row.id,
          date: row.from,
          title: row.employer,
          details: [formatPeriod(row), row.position],
        }))}
      />
      <RowsSection
        section="qualifications"
        isNone={resume.hasNoQualifications}
        rows={resume.qualifications.map((row) => ({
          id: row.id,
          date: row.obtained,
          title: row.name,
          details: [formatAs(row.obtained, 'month')],
        }))}
      />
    </>
  );
}
