import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { updateQuestions } from '../../data/entrySheets/entrySheetDrafts';
import { requestConfirmation } from '../../stores/feedbackStore';
import type { StepProps } from './StepProps';

interface QuestionActionSheetProps extends Pick<StepProps, 'entrySheetId' | 'source'> {
  questionIndex: number;
  onClose: () => void;
}

export function QuestionActionSheet({
  entrySheetId,
  source,
  questionIndex,
  onClose,
}: QuestionActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function moveQuestionUp(): void {
    updateQuestions(source, (questions) =>
      questions.splice(questionIndex - 1, 0, ...questions.splice(questionIndex, 1)),
    );
  }

  async function removeQuestion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('entrySheets.removeQuestionTitle'),
      message: t('entrySheets.removeQuestionMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) updateQuestions(source, (questions) => questions.splice(questionIndex, 1));
  }

  const moveAction = {
    icon: 'arrow-up-outline',
    label: t('entrySheets.moveUp'),
    onPress: moveQuestionUp,
  } as const;
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('entrySheets.questionNumber', { number: questionIndex + 1 })}
      actions={[
        {
          icon: 'create-outline',
          label: t('entrySheets.editQuestion'),
          onPress: () => navigation.navigate('EntrySheetQuestion', { entrySheetId, questionIndex }),
        },
        ...(questionIndex > 0 ? [moveAction] : []),
        {
          icon: 'trash-outline',
          label: t('entrySheets.removeQuestion'),
          isDestructive: true,
          onPress: () => void removeQuestion(),
        },
      ]}
    />
  );
}
