import {
  formatFurigana,
  formatAddress,
  formatPhoneNumber,
  formatPostalCode,
  type ResumeSnapshot,
} from '@engawa/core';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useLanguage } from '../../i18n/useLanguage';

/** The fields that only an application shows to a company. */
export function PersonalDetails({ resume }: { resume: ResumeSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const { birthDate, gradYear, postalCode } = resume;
  const address = formatAddress(resume, useLanguage());
  const entries = [
    { field: 'kana', value: formatFurigana(resume.kana) },
    { field: 'birthDate', value: birthDate && formatAs(birthDate, 'dateWithYear') },
    { field: 'gender', value: resume.gender },
    { field: 'school', value: resume.school },
    { field: 'faculty', value: resume.faculty },
    { field: 'gradYear', value: gradYear && t('catalog.gradYear', { year: gradYear }) },
    {
      field: 'address',
      value: compact([postalCode && `〒${formatPostalCode(postalCode)}`, address]).join(' '),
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
