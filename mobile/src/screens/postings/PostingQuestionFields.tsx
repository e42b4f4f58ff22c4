import { MAX_ANSWER_LENGTH, MAX_QUESTION_COUNT, MAX_QUESTION_LENGTH } from '@engawa/core';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormSelectField } from '../../components/FormSelectField';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { SPACING } from '../../theme/tokens';
import type { PostingFieldsProps } from './PostingFieldsProps';

const DEFAULT_ANSWER_LENGTH = 400;
const ANSWER_LENGTHS = [50, 100, 120, 150, 200, 250, 300, 400, 500, 600, 800, 1_000, MAX_ANSWER_LENGTH];

export function PostingQuestionFields({ control }: PostingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });
  const lengthOptions = ANSWER_LENGTHS.map((limit) => ({
    value: limit,
    label: t('postings.detail.characterLimit', { limit }),
  }));
  return (
    <Section
      title={t('postings.field.questions')}
      detail={t('postings.form.questionCount', { questionCount: fields.length, limit: MAX_QUESTION_COUNT })}
      description={t('postings.form.questionsHint')}
    >
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormTextField
            control={control}
            name={`questions.${index}.q`}
            label={t('postings.form.question', { number: index + 1 })}
            placeholder={t('postings.form.questionExample')}
            characterLimit={MAX_QUESTION_LENGTH}
            isMultiline
            style={styles.input}
          />
          <FormSelectField
            control={control}
            name={`questions.${index}.characterLimit`}
            label={t('postings.form.questionLimit', { number: index + 1 })}
            placeholder={t('postings.detail.noCharacterLimit')}
            options={lengthOptions}
            isOptional
          />
          <Button
            variant="text"
            icon="trash-outline"
            label={t('postings.form.removeQuestion', { number: index + 1 })}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        size="medium"
        icon="add"
        label={t('postings.form.addQuestion')}
        isDisabled={fields.length >= MAX_QUESTION_COUNT}
        onPress={() => append({ q: '', characterLimit: DEFAULT_ANSWER_LENGTH })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72 },
  remove: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
