import { MAX_SELF_PR_LENGTH } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/FormTextField';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { buildSelfPrSource } from '../../../data/resume/useSelfPrDraft';
import { WritingHints } from '../../guidance/WritingHints';
import { type EditorProps, EditorScreen } from './EditorScreen';

export function SelfPrEditor({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm(buildSelfPrSource(profile));
  return (
    <EditorScreen section="selfPr" form={form}>
      <ListGroup>
        <ListRow
          icon="chatbubbles-outline"
          title={t('resume.guide.title')}
          subtitle={t('resume.guide.subtitle')}
          onPress={() => navigation.navigate('GuidedSelfPr')}
        />
      </ListGroup>
      <FormTextField
        control={form.control}
        name="selfPr"
        label={t('resume.fields.selfPr')}
        characterLimit={MAX_SELF_PR_LENGTH}
        isMultiline
        style={styles.input}
      />
      <WritingHints topic="selfPr" />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 220 } });
