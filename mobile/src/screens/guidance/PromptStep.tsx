import type { PromptAnswers, PromptName, WritingTopic } from '@engawa/core';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';

interface PromptStepProps {
  control: Control<PromptAnswers, unknown, PromptAnswers>;
  topic: WritingTopic;
  promptName: PromptName;
}

export function PromptStep({ control, topic, promptName }: PromptStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="title" role="heading">
        {t(`guidance.topics.${topic}.${promptName}.prompt`)}
      </Text>
      <FormTextField
        key={promptName}
        control={control}
        name={promptName}
        label={t('guidance.yourAnswer')}
        hint={t('guidance.promptsIntro')}
        isMultiline
        autoFocus
      />
      <Card variant="surface">
        <Column gap="xs">
          <Text variant="caption" weight="bold" color="accent">
            {t('guidance.forExample')}
          </Text>
          <Text>{t(`guidance.topics.${topic}.${promptName}.example`)}</Text>
        </Column>
      </Card>
    </>
  );
}
