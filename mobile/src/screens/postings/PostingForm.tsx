import {
  createPostingFormSchema,
  type PostingContent,
  type PostingFormValues,
  type PostingStatus,
} from '@engawa/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { readBaseValues } from '../../data/drafts/draftSource';
import type { BaseValues } from '../../data/drafts/editConflict';
import { useDraftForm } from '../../data/drafts/useDraftForm';
import { useSharedEdit } from '../../data/drafts/useSharedEdit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { discardDraft } from '../../stores/draftStore';
import { showFailure, showSuccess } from '../../stores/feedbackStore';
import { RestoredDraftNotice } from '../companies/RestoredDraftNotice';
import { PostingBasicFields } from './PostingBasicFields';
import { PostingQuestionFields } from './PostingQuestionFields';
import { PostingScheduleFields } from './PostingScheduleFields';
import { PostingTermFields } from './PostingTermFields';

interface PostingFormProps {
  title: string;
  draftKey: string;
  savedValues: PostingFormValues;
  savedStatus: PostingStatus;
  /** Marks at once what is missing for publishing. */
  showsPublishErrors?: boolean;
  savePosting: (status: PostingStatus, content: PostingContent, baseValues: BaseValues) => Promise<void>;
}

export function PostingForm({
  title,
  draftKey,
  savedValues,
  savedStatus,
  showsPublishErrors = false,
  savePosting,
}: PostingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // The pressed button chooses the schema, so the submission waits for the render that applies it.
  const [submission, setSubmission] = useState<{ status: PostingStatus } | null>(null);
  const targetStatus = submission?.status ?? (showsPublishErrors ? 'open' : savedStatus);
  const schema = useMemo(() => createPostingFormSchema(targetStatus, new Date()), [targetStatus]);
  const form = useDraftForm({ draftKey, schema, savedValues });

  const save = useSharedEdit<{ status: PostingStatus; content: PostingContent; successMessage: string }>({
    getBaseValues: () => readBaseValues(draftKey, savedValues),
    saveEdit: ({ status, content }, baseValues) => savePosting(status, content, baseValues),
    onSaved({ status, successMessage }) {
      discardDraft(draftKey);
      showSuccess(successMessage);
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('ManagePostings', { status }));
    },
  });

  const submitForm = useEffectEvent((status: PostingStatus) => {
    const successMessage = t(status === savedStatus ? 'postings.form.saved' : 'postings.manage.done.open');
    return form.handleSubmit(
      (content) => save.run({ status, content, successMessage }),
      () => showFailure(t('postings.form.invalid')),
    )();
  });

  useEffect(() => {
    if (submission) void submitForm(submission.status);
    else if (showsPublishErrors) void form.trigger(undefined, { shouldFocus: true });
  }, [form, showsPublishErrors, submission]);

  function renderButton(status: PostingStatus, label: string): ReactElement {
    return (
      <Button
        variant={status === 'open' ? 'primary' : 'secondary'}
        label={label}
        isLoading={save.isPending && save.input?.status === status}
        isDisabled={!isOnline}
        onPress={() => setSubmission({ status })}
      />
    );
  }

  const saveButton = renderButton(
    savedStatus,
    t(savedStatus === 'draft' ? 'postings.form.saveDraft' : 'common.save'),
  );
  const footer =
    savedStatus === 'open' ? (
      saveButton
    ) : (
      <ButtonRow>
        {saveButton}
        {renderButton(
          'open',
          t(savedStatus === 'draft' ? 'postings.manage.publish' : 'postings.manage.reopen'),
        )}
      </ButtonRow>
    );

  return (
    <Screen title={title} footer={footer}>
      <RestoredDraftNotice draftKey={draftKey} />
      <PostingBasicFields control={form.control} />
      <PostingScheduleFields control={form.control} />
      <PostingTermFields control={form.control} />
      <PostingQuestionFields control={form.control} />
    </Screen>
  );
}
