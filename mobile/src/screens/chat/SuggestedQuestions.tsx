import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useMemberSession } from '../../data/auth/useSession';
import type { MessagePage } from '../../data/chat/messagePage';
import { SPACING } from '../../theme/tokens';

const QUESTION_KEYS = ['normalDay', 'hiring', 'people', 'experience', 'internship'] as const;
/** After this many messages of their own, a student needs no more prompting. */
const SUGGESTION_MESSAGE_LIMIT = 3;

interface SuggestedQuestionsProps {
  recentPage: MessagePage;
  onSelect: (question: string) => void;
}

/** First questions about hiring, for a student who has only begun to talk. */
export function SuggestedQuestions({ recentPage, onSelect }: SuggestedQuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const role = useMemberSession().status;
  const sentTexts = recentPage.messages
    .filter(({ senderRole }) => senderRole === 'student')
    .map(({ body }) => body);
  if (role !== 'student' || recentPage.hasOlder || sentTexts.length >= SUGGESTION_MESSAGE_LIMIT) return null;

  const questions = QUESTION_KEYS.map((key) => t(`chat.suggestedQuestions.${key}`));
  return (
    <View style={styles.container}>
      <ChipRow>
        {questions
          .filter((question) => !sentTexts.includes(question))
          .map((question) => (
            <Chip key={question} label={question} onPress={() => onSelect(question)} />
          ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
