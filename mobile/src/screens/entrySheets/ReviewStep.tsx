import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { DraftNotice } from '../drafts/DraftNotice';
import { EditorHeader } from './EditorHeader';
import { EntrySheetDetails } from './EntrySheetDetails';
import { NameFields } from './NameFields';
import { QuestionList } from './QuestionList';
import type { StepProps } from './StepProps';

export function ReviewStep(stepProps: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, source } = stepProps;
  return (
    <Screen
      header={<EditorHeader control={control} source={source} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <DraftNotice
        draftKey={source.draftKey}
        storedVersion={<EntrySheetDetails entrySheet={source.savedValues} />}
      />
      <Text variant="title" role="heading">
        {t('entrySheets.reviewTitle')}
      </Text>
      <QuestionList {...stepProps} />
      <Section title={t('entrySheets.aboutSheet')}>
        <NameFields control={control} />
      </Section>
    </Screen>
  );
}
