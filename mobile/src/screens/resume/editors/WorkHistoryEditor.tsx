import { buildWorkHistoryValues, workHistoryFormSchema } from '@engawa/core';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Row } from '../../../components/Row';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { buildResumeDraftTarget } from '../../../data/resume/resumeDrafts';
import { type EditorProps, EditorScreen } from './EditorScreen';
import { YearMonthField } from './YearMonthField';
import { NoneCheckbox } from './NoneCheckbox';
import { RowCard } from './RowCard';
import { RowLimit } from './RowLimit';

export function WorkHistoryEditor({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm({
    ...buildResumeDraftTarget(profile, 'workHistory'),
    schema: workHistoryFormSchema,
    savedValues: buildWorkHistoryValues(profile),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'workHistory' });

  function addRow(): void {
    append({ id: randomUUID(), employer: '', position: '', from: '', to: '' });
    form.setValue('hasNoWorkHistory', false);
  }

  return (
    <EditorScreen section="workHistory" form={form}>
      {fields.length === 0 && (
        <NoneCheckbox control={control} name="hasNoWorkHistory" subtitle={t('resume.work.none')} />
      )}
      {fields.map((field, index) => (
        <RowCard
          key={field.id}
          title={t('resume.work.row', { number: index + 1 })}
          getName={() => form.getValues(`workHistory.${index}.employer`)}
          onRemove={() => remove(index)}
        >
          <FormTextField
            control={control}
            name={`workHistory.${index}.employer`}
            label={t('resume.work.employer')}
            autoCapitalize="words"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus(`workHistory.${index}.position`)}
          />
          <FormTextField
            control={control}
            name={`workHistory.${index}.position`}
            label={t('resume.work.position')}
            placeholder={t('resume.work.positionPlaceholder')}
            isOptional
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus(`workHistory.${index}.from`)}
          />
          <Row gap="md" align="flex-start" isWrapping>
            <YearMonthField
              control={control}
              name={`workHistory.${index}.from`}
              label={t('resume.work.from')}
            />
            <YearMonthField
              control={control}
              name={`workHistory.${index}.to`}
              label={t('resume.work.to')}
              hint={t('resume.work.toHint')}
            />
          </Row>
        </RowCard>
      ))}
      <RowLimit rowCount={fields.length}>
        <Button variant="secondary" icon="add" label={t('resume.work.add')} onPress={addRow} />
      </RowLimit>
    </EditorScreen>
  );
}
