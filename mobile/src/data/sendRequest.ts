import { DomainError } from '@engawa/core';
import { onlineManager } from '@tanstack/react-query';

/** Long enough for a function's cold start on a slow connection. */
export const REQUEST_TIMEOUT_MS = 15_000;

export function createOfflineError(): DomainError {
  return new DomainError('offline', 'device has no network connection');
}

export function createTimeoutError(timeoutMs: number): DomainError {
  return new DomainError('unavailable', `no response within ${timeoutMs} ms`);
}

/** Fails at once when offline, and after `timeoutMs` without a response. Every request goes through this. */
export function sendRequest<Result>(
  startRequest: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) return Promise.reject(createOfflineError());
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(createTimeoutError(timeoutMs)), timeoutMs);
    startRequest()
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}
