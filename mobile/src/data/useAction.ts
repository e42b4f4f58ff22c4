import {
  type CallableInput,
  type CallableName,
  type CallableResponse,
  type ErrorReason,
  getErrorReason,
} from '@engawa/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { useServices } from '../services/useServices';
import { dismissSnackbar, showFailure } from '../stores/feedbackStore';
import { useSessionStore } from '../stores/sessionStore';
import { callFunction } from './callFunction';

const RETRYABLE_REASONS: ErrorReason[] = ['unknown', 'offline', 'unavailable', 'sms_failed', 'upload_failed'];

export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_REASONS.includes(getErrorReason(error));
}

function getLogoutCount(): number {
  return useSessionStore.getState().logoutCount;
}

export interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: unknown, input: Input) => void;
  /** Set this when the screen renders `error` itself. Otherwise a snackbar shows it, with Retry. */
  showsErrorInline?: boolean;
}

export interface Action<Input> {
  /** Does nothing while an earlier run is pending. */
  run: (input: Input) => void;
  isPending: boolean;
  /** The input of the latest run. */
  input: Input | undefined;
  error: unknown;
  reset: () => void;
}

/** Something that the user asks the server to do. */
export function useAction<Input = void, Result = unknown>(
  performAction: (input: Input) => Promise<Result>,
  options: ActionOptions<Input, Result> = {},
): Action<Input> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // Two taps can arrive before isPending is rendered.
  const isRunningRef = useRef(false);
  // A request and its Retry outlive the screen, and must not reach the next account.
  const [logoutCount] = useState(getLogoutCount);

  const mutation = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onSuccess: (result, input) => options.onSuccess?.(result, input),
    onError: (error, input) => {
      if (getLogoutCount() !== logoutCount) return;
      options.onError?.(error, input);
      if (options.showsErrorInline) return;
      const retryAction = { label: t('common.retry'), onPress: () => runAction(input) };
      showFailure(getErrorMessage(error), isRetryableError(error) ? retryAction : undefined);
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function runAction(input: Input): void {
    if (isRunningRef.current || getLogoutCount() !== logoutCount) return;
    // Its Retry would repeat the older input.
    if (mutation.isError) dismissSnackbar();
    isRunningRef.current = true;
    mutation.mutate(input);
  }

  const { isPending, variables, error, reset } = mutation;
  return { run: runAction, isPending, input: variables, error, reset };
}

export function useCallable<Name extends CallableName>(
  name: Name,
  options?: ActionOptions<CallableInput<Name>, CallableResponse<Name>>,
): Action<CallableInput<Name>> {
  const { backend } = useServices();
  return useAction((input: CallableInput<Name>) => callFunction(backend, name, input), options);
}
