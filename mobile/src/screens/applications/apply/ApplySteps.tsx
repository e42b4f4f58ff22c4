import {
  applicationFormSchema,
  type ApplicationFormValues,
  buildApplicationId,
  buildResumeSnapshot,
  type Company,
  type EntrySheet,
  type Posting,
} from '@engawa/core';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import type { ApplicationContent } from '../../../data/applications/applicationWrites';
import { useSubmitApplication } from '../../../data/applications/useApplicationActions';
import { useStudentSession } from '../../../data/auth/useSession';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { useNotificationPrompt } from '../../../data/notifications/useNotificationPrompt';
import { useDraftedResume } from '../../../data/resume/useDraftedResume';
import { useLoadedProfile } from '../../../data/resume/useLoadedProfile';
import { useStepBack } from '../../../hooks/useStepBack';
import { discardDraft } from '../../../stores/draftStore';
import { ComposeStep } from './ComposeStep';
import { ReviewStep } from './ReviewStep';
import { SentStep } from './SentStep';

interface ApplyStepsProps {
  posting: Posting;
  company: Company;
  entrySheets: EntrySheet[];
  hasApplied: boolean;
}

/** The review holds its own copy, so that what is sent is what was shown. */
type Step = { name: 'compose' } | { name: 'review'; content: ApplicationContent } | { name: 'sent' };

export function ApplySteps({ posting, company, entrySheets, hasApplied }: ApplyStepsProps): ReactElement {
  const { userId, phone } = useStudentSession();
  const profile = useDraftedResume(useLoadedProfile());
  const promptForNotifications = useNotificationPrompt();
  const [step, setStep] = useState<Step>({ name: 'compose' });
  const draftKey = `application:${posting.id}`;
  const form = useDraftForm<ApplicationFormValues, ApplicationFormValues>({
    draftKey,
    schema: applicationFormSchema,
    savedValues: {
      motivation: profile.motivation,
      entrySheetId: entrySheets.find(({ postingId }) => postingId === posting.id)?.id ?? null,
    },
  });
  const submitAction = useSubmitApplication({
    showsErrorInline: true,
    onSuccess: () => {
      discardDraft(draftKey);
      setStep({ name: 'sent' });
      void impactAsync(ImpactFeedbackStyle.Light);
      promptForNotifications();
    },
  });
  // For example from another device. Submitting would report that one as sent, and drop what was typed here.
  const hasEarlierApplication = hasApplied && submitAction.input === undefined;
  useStepBack(step.name === 'review' && !hasEarlierApplication, () => setStep({ name: 'compose' }));

  const labels = {
    postingTitle: posting.title,
    companyId: company.id,
    companyName: company.name,
    companyLogoKey: company.logoKey,
  };

  function showReview({ motivation, entrySheetId }: ApplicationFormValues): void {
    const entrySheet = entrySheets.find(({ id }) => id === entrySheetId);
    submitAction.reset();
    setStep({
      name: 'review',
      content: {
        resume: buildResumeSnapshot({ ...profile, motivation }, phone),
        // A sheet's own title is the student's private label, and may name another company.
        entrySheet: entrySheet ? { title: posting.title, questions: entrySheet.questions } : null,
      },
    });
  }

  if (step.name === 'sent' || hasEarlierApplication) {
    return (
      <SentStep
        applicationId={buildApplicationId(posting.id, userId)}
        companyName={company.name}
        outcome={hasEarlierApplication ? 'alreadySent' : 'sent'}
      />
    );
  }
  if (step.name === 'review') {
    return (
      <ReviewStep
        posting={posting}
        submission={{ ...labels, ...step.content, postingId: posting.id, studentId: userId }}
        isProfileVisible={profile.visible}
        submitAction={submitAction}
      />
    );
  }
  return (
    <ComposeStep
      posting={posting}
      labels={labels}
      resume={profile}
      entrySheets={entrySheets}
      control={form.control}
      onReview={() => void form.handleSubmit(showReview)()}
    />
  );
}
