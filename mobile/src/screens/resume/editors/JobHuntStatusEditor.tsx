import { resumeSchema } from '@engawa/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Column } from '../../../components/Column';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { buildResumeDraftTarget } from '../../../data/resume/resumeDrafts';
import { useCatalog } from '../../../i18n/useCatalog';
import { type EditorProps, EditorScreen } from './EditorScreen';

const schema = resumeSchema.pick({ jobHuntStatus: true });

export function JobHuntStatusEditor({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { jobHuntStatusOptions } = useCatalog();
  const form = useDraftForm({
    ...buildResumeDraftTarget(profile, 'jobHuntStatus'),
    schema,
    savedValues: { jobHuntStatus: profile.jobHuntStatus },
  });
  const { value: selectedStatus, onChange } = useController({
    control: form.control,
    name: 'jobHuntStatus',
  }).field;
  return (
    <EditorScreen section="jobHuntStatus" form={form}>
      <Column gap="sm" role="radiogroup" aria-label={t('resume.sections.jobHuntStatus.title')}>
        {jobHuntStatusOptions.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            title={label}
            subtitle={t(`resume.statusDescriptions.${value}`)}
            isSelected={value === selectedStatus}
            onPress={() => onChange(value)}
          />
        ))}
      </Column>
    </EditorScreen>
  );
}
