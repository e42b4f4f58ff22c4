import { countCharacters, listAnswerWarnings, MAX_ANSWER_LENGTH } from '@engawa/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CharacterCounter } from '../../components/CharacterCounter';
import { Column } from '../../components/Column';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { useFieldStyles } from '../../components/useFieldStyles';
import { useCompanyNames } from '../../data/guidance/useCompanyNames';
import { useServices } from '../../services/useServices';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AnswerWarnings } from '../guidance/AnswerWarnings';
import type { StepProps } from './StepProps';

interface AnswerFieldProps extends Pick<StepProps, 'control'> {
  questionIndex: number;
  boxHeight: number;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

export function AnswerField({
  control,
  questionIndex,
  boxHeight,
  isFocused,
  onFocusChange,
}: AnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { AnswerEditor } = useServices();
  const fieldStyles = useFieldStyles();
  const {
    field: { value: answer, onChange },
  } = useController({ control, name: `questions.${questionIndex}.a` });
  const characterLimit = useWatch({ control, name: `questions.${questionIndex}.characterLimit` });
  const companyNames = useCompanyNames(useWatch({ control, name: 'companyName' }));
  const limit = characterLimit ?? MAX_ANSWER_LENGTH;
  const progress = countCharacters(answer) / limit;
  // Every answer is short while it is being written, so only the review says so.
  const warnings = listAnswerWarnings({ a: answer, characterLimit }, companyNames).filter(
    ({ kind }) => kind !== 'unanswered' && kind !== 'tooShort',
  );

  return (
    <>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          isFocused && fieldStyles.focused,
          progress > 1 && fieldStyles.invalid,
          { height: boxHeight },
        ]}
      >
        <Column isFlexible>
          <AnswerEditor
            value={answer}
            label={t('guidance.yourAnswer')}
            onChangeText={onChange}
            onFocusChange={onFocusChange}
          />
        </Column>
        <Row gap="md">
          <Column isFlexible>
            {characterLimit !== null && (
              <ProgressBar
                progress={progress}
                label={t('entrySheets.answerLength')}
                tone={progress > 1 ? 'danger' : 'accent'}
              />
            )}
          </Column>
          <CharacterCounter text={answer} limit={limit} />
        </Row>
      </View>
      <AnswerWarnings warnings={warnings} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
});
