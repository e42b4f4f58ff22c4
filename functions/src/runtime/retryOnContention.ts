import { DomainError } from '@engawa/core';
import { retry } from 'es-toolkit/function';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_RETRY_COUNT = 40;
const MAX_RETRY_DELAY_MS = 100;
const CONTENTION_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function isContentionError(error: unknown): boolean {
  return (
    typeof error === 'object' && error !== null && 'code' in error && CONTENTION_CODES.includes(error.code)
  );
}

/**
 * Repeats a read followed by a write with a `lastUpdateTime` precondition, or a `create`, until no other
 * writer comes between them. Transactions on one contended document queue on its lock for many seconds.
 */
export async function retryOnContention<Result>(readAndWrite: () => Promise<Result>): Promise<Result> {
  try {
    return await retry(readAndWrite, {
      retries: MAX_RETRY_COUNT,
      delay: () => Math.random() * MAX_RETRY_DELAY_MS,
      shouldRetry: isContentionError,
    });
  } catch (error) {
    if (!isContentionError(error)) throw error;
    throw new DomainError('unavailable', `write was still contended after ${MAX_RETRY_COUNT} retries`);
  }
}
