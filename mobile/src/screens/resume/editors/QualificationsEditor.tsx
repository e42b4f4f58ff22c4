import {
  buildQualificationsValues,
  qualificationsFormSchema,
  type QualificationsValues,
  suggestQualifications,
} from '@engawa/core';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormTextField } from '../../../components/FormTextField';
import { Row } from '../../../components/Row';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { buildResumeDraftTarget } from '../../../data/resume/resumeDrafts';
import { type EditorProps, EditorScreen } from './EditorScreen';
import { YearMonthField } from './YearMonthField';
import { NoneCheckbox } from './NoneCheckbox';
import { RowCard } from './RowCard';
import { RowLimit } from './RowLimit';

interface NameSuggestionsProps {
  form: Pick<UseFormReturn<QualificationsValues, unknown, QualificationsValues>, 'control' | 'setValue'>;
  index: number;
}

function NameSuggestions({ form, index }: NameSuggestionsProps): ReactElement | null {
  const fieldName = `qualifications.${index}.name` as const;
  const suggestions = suggestQualifications(useWatch({ control: form.control, name: fieldName }) ?? '');
  if (suggestions.length === 0) return null;
  return (
    <ChipGroup>
      {suggestions.map((name) => (
        <Chip
          key={name}
          label={name}
          onPress={() => form.setValue(fieldName, name, { shouldValidate: true })}
        />
      ))}
    </ChipGroup>
  );
}

export function QualificationsEditor({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm({
    ...buildResumeDraftTarget(profile, 'qualifications'),
    schema: qualificationsFormSchema,
    savedValues: buildQualificationsValues(profile),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'qualifications' });

  function addRow(): void {
    append({ id: randomUUID(), name: '', obtained: '' });
    form.setValue('hasNoQualifications', false);
  }

  return (
    <EditorScreen section="qualifications" form={form}>
      {fields.length === 0 && (
        <NoneCheckbox
          control={control}
          name="hasNoQualifications"
          subtitle={t('resume.qualifications.none')}
        />
      )}
      {fields.map((field, index) => (
        <RowCard
          key={field.id}
          title={t('resume.qualifications.row', { number: index + 1 })}
          getName={() => form.getValues(`qualifications.${index}.name`)}
          onRemove={() => remove(index)}
        >
          <FormTextField
            control={control}
            name={`qualifications.${index}.name`}
            label={t('resume.qualifications.name')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus(`qualifications.${index}.obtained`)}
          />
          <NameSuggestions form={form} index={index} />
          <Row>
            <YearMonthField
              control={control}
              name={`qualifications.${index}.obtained`}
              label={t('resume.qualifications.obtained')}
            />
          </Row>
        </RowCard>
      ))}
      <RowLimit rowCount={fields.length}>
        <Button variant="secondary" icon="add" label={t('resume.qualifications.add')} onPress={addRow} />
      </RowLimit>
    </EditorScreen>
  );
}
