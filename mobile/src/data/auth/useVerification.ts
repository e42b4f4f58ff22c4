import { type CallableInput, CODE_RESEND_INTERVAL_SECONDS, DomainError } from '@engawa/core';
import { millisecondsInSecond } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/useServices';
import { callFunction } from '../callFunction';
import { type Action, type ActionOptions, useAction } from '../useAction';
import { signInWithToken } from './authActions';

export interface SentCode {
  phone: string;
  /** When another code may be requested, in epoch milliseconds. */
  resendAt: number;
}

/** Takes an E.164 number. */
export function useRequestCode(options: ActionOptions<string, SentCode>): Action<string> {
  const { backend } = useServices();
  const language = useLanguage();
  return useAction(async (phone: string) => {
    let delaySeconds = CODE_RESEND_INTERVAL_SECONDS;
    try {
      await callFunction(backend, 'requestCode', { phone, language });
    } catch (error) {
      // The code from moments ago is still valid, so the user goes on to enter it.
      if (!(error instanceof DomainError && error.reason === 'code_resend_too_soon')) throw error;
      delaySeconds = error.details.seconds ?? delaySeconds;
    }
    return { phone, resendAt: Date.now() + delaySeconds * millisecondsInSecond };
  }, options);
}

export type CodeSubmission = Omit<CallableInput<'verifyCode'>, 'requestId'>;

export function useLogIn(
  onError: (error: unknown, submission: CodeSubmission) => void,
): Action<CodeSubmission> {
  const { backend } = useServices();
  const [requestId] = useState(randomUUID);
  return useAction(
    async (submission: CodeSubmission) => {
      const { customToken } = await callFunction(backend, 'verifyCode', { ...submission, requestId });
      await signInWithToken(backend, customToken);
    },
    { showsErrorInline: true, onError },
  );
}
