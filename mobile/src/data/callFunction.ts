import {
  type CallableInput,
  type CallableName,
  type CallableResponse,
  DomainError,
  errorPayloadSchema,
} from '@engawa/core';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { Backend } from './backend';
import { sendRequest } from './sendRequest';

function restoreDomainError(error: unknown): unknown {
  if (!(error instanceof FunctionsError)) return error;
  const payload = errorPayloadSchema.safeParse(error.details).data;
  return payload ? new DomainError(payload.reason, error.message, payload.details) : error;
}

export async function callFunction<Name extends CallableName>(
  backend: Backend,
  name: Name,
  input: CallableInput<Name>,
  timeoutMs?: number,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableInput<Name>, CallableResponse<Name>>(backend.functions, name);
  try {
    return (await sendRequest(() => callable(input), timeoutMs)).data;
  } catch (error) {
    throw restoreDomainError(error);
  }
}
