import {
  formatFurigana,
  formatJapaneseAddress,
  formatPhoneNumber,
  formatPostalCode,
  formatSchoolName,
  type ResumeSnapshot,
} from '@engawa/core';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCatalog } from '../../i18n/useCatalog';
import { useDateFormat } from '../../i18n/useDateFormat';

/** The fields that only an application shows to a company. */
export function PersonalDetails({ resume }: { resume: ResumeSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const { getPrefectureLabel } = useCatalog();
  const { birthDate, gradYear, postalCode, prefecture, address } = resume;
  const place = address ? formatJapaneseAddress(resume) : prefecture && getPrefectureLabel(prefecture);
  const entries = [
    { field: 'kana', value: formatFurigana(resume.kana) },
    { field: 'birthDate', value: birthDate && formatAs(birthDate, 'dateWithYear') },
    { field: 'gender', value: resume.gender },
    { field: 'school', value: formatSchoolName(resume) },
    { field: 'gradYear', value: gradYear && t('catalog.gradYear', { year: gradYear }) },
    {
      field: 'address',
      value: compact([postalCode && `〒${formatPostalCode(postalCode)}`, place]).join(' '),
    },
    { field: 'phone', value: formatPhoneNumber(resume.phone) },
    { field: 'email', value: resume.email },
  ] as const;

  return (
    <Section title={t('resume.sections.basicInfo.title')}>
      <Card>
        {entries
          .filter(({ value }) => value)
          .map(({ field, value }) => (
            <Column key={field}>
              <Text variant="caption" color="muted">
                {t(`resume.fields.${field}`)}
              </Text>
              <Text selectable>{value}</Text>
            </Column>
          ))}
      </Card>
    </Section>
  );
}
