import { DomainError } from './DomainError';
import type { ErrorReason } from './errorReasons';

const REASONS_BY_SDK_CODE: Record<string, ErrorReason> = {
  aborted: 'unavailable',
  'deadline-exceeded': 'unavailable',
  internal: 'unavailable',
  'network-request-failed': 'unavailable',
  'not-found': 'not_found',
  'permission-denied': 'forbidden',
  'resource-exhausted': 'unavailable',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
};

/** Classifies a `DomainError` or a Firebase SDK error, whose `code` may have a prefix such as `functions/`. */
export function getErrorReason(error: unknown): ErrorReason {
  if (error instanceof DomainError) return error.reason;
  if (!(error instanceof Error && 'code' in error)) return 'unknown';
  return REASONS_BY_SDK_CODE[String(error.code).replace(/^\w+\//, '')] ?? 'unknown';
}
