import {
  buildEducationValues,
  EDUCATION_OUTCOMES,
  educationFormSchema,
  SCHOOL_STAGES,
  type SchoolStage,
  suggestEducationRow,
} from '@engawa/core';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormSelectField } from '../../../components/FormSelectField';
import { FormTextField } from '../../../components/FormTextField';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { buildResumeDraftTarget } from '../../../data/resume/resumeDrafts';
import { useDraftedSection } from '../../../data/resume/useDraftedSection';
import { type EditorProps, EditorScreen } from './EditorScreen';
import { YearMonthField } from './YearMonthField';
import { RowCard } from './RowCard';
import { RowLimit } from './RowLimit';

export function EducationEditor({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm({
    ...buildResumeDraftTarget(profile, 'education'),
    schema: educationFormSchema,
    savedValues: buildEducationValues(profile),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'education' });
  const outcomeOptions = EDUCATION_OUTCOMES.map((value) => ({
    value,
    label: t(`resume.education.outcomes.${value}`),
  }));
  const basicInfo = useDraftedSection(profile, 'basicInfo');

  function addRow(stage: SchoolStage): void {
    const row = suggestEducationRow(basicInfo, stage);
    append({ id: randomUUID(), ...row }, { shouldFocus: row.school === '' });
  }

  return (
    <EditorScreen section="education" form={form}>
      {fields.map((field, index) => (
        <RowCard
          key={field.id}
          title={t('resume.education.row', { number: index + 1 })}
          getName={() => form.getValues(`education.${index}.school`)}
          onRemove={() => remove(index)}
        >
          <FormTextField
            control={control}
            name={`education.${index}.school`}
            label={t('resume.education.school')}
            autoCapitalize="words"
          />
          <Row gap="md" align="flex-start" isWrapping>
            <YearMonthField
              control={control}
              name={`education.${index}.from`}
              label={t('resume.education.from')}
            />
            <YearMonthField
              control={control}
              name={`education.${index}.to`}
              label={t('resume.education.to')}
            />
          </Row>
          <FormSelectField
            control={control}
            name={`education.${index}.outcome`}
            label={t('resume.education.outcome')}
            options={outcomeOptions}
          />
        </RowCard>
      ))}
      <RowLimit rowCount={fields.length}>
        <Section title={t('resume.education.add')}>
          <ChipGroup>
            {SCHOOL_STAGES.map((stage) => (
              <Chip
                key={stage}
                label={t(`resume.education.stages.${stage}`)}
                trailingIcon="add"
                onPress={() => addRow(stage)}
              />
            ))}
          </ChipGroup>
        </Section>
      </RowLimit>
    </EditorScreen>
  );
}
