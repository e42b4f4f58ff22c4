import { MAX_MOTIVATION_LENGTH, MAX_REQUESTS_LENGTH, resumeSchema } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/FormTextField';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { buildResumeDraftTarget } from '../../../data/resume/resumeDrafts';
import { WritingHints } from '../../guidance/WritingHints';
import { type EditorProps, EditorScreen } from './EditorScreen';

const schema = resumeSchema.pick({ motivation: true, requests: true });

export function MotivationEditor({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm({
    ...buildResumeDraftTarget(profile, 'motivation'),
    schema,
    savedValues: { motivation: profile.motivation, requests: profile.requests },
  });
  return (
    <EditorScreen section="motivation" form={form}>
      <FormTextField
        control={form.control}
        name="motivation"
        label={t('resume.fields.motivation')}
        characterLimit={MAX_MOTIVATION_LENGTH}
        isOptional
        isMultiline
        style={styles.motivation}
      />
      <WritingHints topic="motivation" />
      <FormTextField
        control={form.control}
        name="requests"
        label={t('resume.fields.requests')}
        hint={t('resume.hints.requests')}
        characterLimit={MAX_REQUESTS_LENGTH}
        isOptional
        isMultiline
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ motivation: { minHeight: 180 } });
