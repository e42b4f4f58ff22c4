import {
  type ErrorReason,
  getErrorReason,
  type offerFormSchema,
  type wantToTalkFormSchema,
} from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { Control } from 'react-hook-form';
import { useDraftForm } from '../../data/drafts/useDraftForm';
import { useNotificationPrompt } from '../../data/notifications/useNotificationPrompt';
import { isRetryableError, useAction } from '../../data/useAction';
import { discardDraft } from '../../stores/draftStore';
import { showSuccess } from '../../stores/feedbackStore';

interface InterestFormOptions {
  recipientId: string;
  schema: typeof offerFormSchema | typeof wantToTalkFormSchema;
  sendInterest: (message: string) => Promise<unknown>;
  successMessage: string;
}

export interface InterestForm {
  control: Control<{ message: string }>;
  submitForm: () => void;
  isSending: boolean;
  error: unknown;
}

const EMPTY_VALUES = { message: '' };
const ALREADY_SENT_REASONS: ErrorReason[] = ['interest_duplicate', 'already_matched'];

/** The message stays on the device until it is sent. Sending it closes the screen. */
export function useInterestForm({
  recipientId,
  schema,
  sendInterest,
  successMessage,
}: InterestFormOptions): InterestForm {
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPrompt();
  const draftKey = `interest:${recipientId}`;
  const { control, handleSubmit } = useDraftForm({ draftKey, schema, savedValues: EMPTY_VALUES });

  const unansweredMessageRef = useRef<string | null>(null);

  /** When only the response was lost, the server refuses the repeat of a message that it has sent. */
  async function sendOnce(message: string): Promise<void> {
    try {
      await sendInterest(message);
    } catch (error) {
      if (isRetryableError(error)) unansweredMessageRef.current = message;
      const isSent =
        unansweredMessageRef.current === message && ALREADY_SENT_REASONS.includes(getErrorReason(error));
      if (!isSent) throw error;
    }
  }

  const { run, isPending, error } = useAction(sendOnce, {
    showsErrorInline: true,
    onSuccess: () => {
      // The user may have left while it was being sent.
      if (navigation.isFocused()) navigation.goBack();
      discardDraft(draftKey);
      showSuccess(successMessage);
      promptForNotifications();
    },
  });

  return {
    control,
    submitForm: () => void handleSubmit(({ message }) => run(message))(),
    isSending: isPending,
    error,
  };
}
