import type { ResumeSectionName, StudentProfile } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { buildResumeDraftKey } from '../../../data/resume/resumeDrafts';
import { SPACING } from '../../../theme/tokens';
import { DraftNotice } from '../../drafts/DraftNotice';
import { DraftStatus } from '../../drafts/DraftStatus';
import { StoredSection } from './StoredSection';

export interface EditorProps {
  /** As the server has it. */
  profile: StudentProfile;
}

interface EditorScreenProps {
  section: ResumeSectionName;
  form: { handleSubmit: (onValid: () => void) => () => Promise<unknown> };
  children: ReactNode;
}

/** Changes save by themselves. Done leaves only a valid form; Back leaves any, and keeps its draft. */
export function EditorScreen({ section, form, children }: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftKey = buildResumeDraftKey(section);
  const submitForm = form.handleSubmit(() => {
    // Validation is asynchronous, so a double tap would otherwise go back twice.
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen
      title={t(`resume.sections.${section}.title`)}
      headerRight={<DraftStatus draftKey={draftKey} />}
      footer={<Button label={t('common.done')} onPress={() => void submitForm()} />}
      contentStyle={styles.content}
    >
      <DraftNotice draftKey={draftKey} storedVersion={<StoredSection section={section} />} />
      <Text color="muted">{t(`resume.sections.${section}.intro`)}</Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
