import {
  type ApplicationFormValues,
  type EntrySheet,
  getMissingApplicationFields,
  MAX_MOTIVATION_LENGTH,
  type Posting,
  type Resume,
} from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FooterNote } from '../../../components/FooterNote';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { type PostingLabels, PostingRow } from '../PostingRow';
import { EntrySheetChoice } from './EntrySheetChoice';
import { ResumeChoice } from './ResumeChoice';

interface ComposeStepProps {
  posting: Posting;
  labels: PostingLabels;
  resume: Resume;
  entrySheets: EntrySheet[];
  control: Control<ApplicationFormValues>;
  onReview: () => void;
}

export function ComposeStep({
  posting,
  labels,
  resume,
  entrySheets,
  control,
  onReview,
}: ComposeStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyName } = labels;
  const missingFieldLabels = getMissingApplicationFields(resume).map((field) => t(`resume.fields.${field}`));

  const footer =
    missingFieldLabels.length > 0 ? (
      <>
        <FooterNote
          message={t('applications.apply.missingFields', {
            fields: missingFieldLabels.join(t('applications.apply.fieldSeparator')),
          })}
        />
        <Button
          label={t('applications.apply.fillIn')}
          onPress={() => navigation.navigate('ResumeSection', { section: 'basicInfo' })}
        />
      </>
    ) : (
      <Button label={t('applications.apply.review')} onPress={onReview} />
    );

  return (
    <Screen title={t('applications.apply.title')} footer={footer}>
      <Card variant="surface">
        <PostingRow {...labels} />
      </Card>
      <ResumeChoice resume={resume} />
      <FormTextField
        control={control}
        name="motivation"
        label={t('applications.apply.motivation', { companyName })}
        hint={t('applications.apply.motivationHint')}
        placeholder={t('applications.apply.motivationPlaceholder')}
        characterLimit={MAX_MOTIVATION_LENGTH}
        isOptional
        isMultiline
      />
      <EntrySheetChoice
        posting={posting}
        companyName={companyName}
        entrySheets={entrySheets}
        control={control}
      />
    </Screen>
  );
}
