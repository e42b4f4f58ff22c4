import {
  criteriaFormSchema,
  MAX_CRITERION_COUNT,
  MAX_CRITERION_LENGTH,
  SUGGESTED_CRITERIA,
} from '@engawa/core';
import { union, xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormTextField } from '../../../components/FormTextField';
import { Section } from '../../../components/Section';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { buildResumeDraftTarget } from '../../../data/resume/resumeDrafts';
import { useCatalog } from '../../../i18n/useCatalog';
import { showFailure } from '../../../stores/feedbackStore';
import { type EditorProps, EditorScreen } from './EditorScreen';

export function CriteriaEditor({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { getCriterionLabel } = useCatalog();
  const form = useDraftForm({
    ...buildResumeDraftTarget(profile, 'criteria'),
    schema: criteriaFormSchema,
    savedValues: { criteria: profile.criteria, typedCriterion: '' },
  });
  const { value: criteria, onChange } = useController({ control: form.control, name: 'criteria' }).field;

  function toggleCriterion(criterion: string): void {
    const nextCriteria = xor(criteria, [criterion]);
    if (nextCriteria.length <= MAX_CRITERION_COUNT) onChange(nextCriteria);
    else showFailure(t('common.selectionLimit', { limit: MAX_CRITERION_COUNT }));
  }

  const addTypedCriterion = form.handleSubmit((fields) => {
    onChange(fields.criteria);
    form.setValue('typedCriterion', '');
  });

  return (
    <EditorScreen section="criteria" form={form}>
      <Section title={t('resume.criteria.choose')} detail={`${criteria.length} / ${MAX_CRITERION_COUNT}`}>
        <ChipGroup>
          {union<string>(SUGGESTED_CRITERIA, criteria).map((criterion) => (
            <Chip
              key={criterion}
              label={getCriterionLabel(criterion)}
              isSelected={criteria.includes(criterion)}
              onPress={() => toggleCriterion(criterion)}
            />
          ))}
        </ChipGroup>
      </Section>
      <FormTextField
        control={form.control}
        name="typedCriterion"
        label={t('resume.criteria.own')}
        placeholder={t('resume.criteria.ownPlaceholder')}
        characterLimit={MAX_CRITERION_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => void addTypedCriterion()}
      />
      <Button
        variant="secondary"
        size="medium"
        icon="add"
        label={t('resume.criteria.add')}
        onPress={() => void addTypedCriterion()}
      />
    </EditorScreen>
  );
}
