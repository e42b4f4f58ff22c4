import { CODE_LOCK_MINUTES, DomainError, MAX_CODE_ATTEMPT_COUNT } from '@engawa/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { parseDocument } from '../runtime/documents';
import { hashValue } from '../runtime/hashValue';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';
import {
  assertNotLocked,
  getVerificationReference,
  hashCode,
  type VerificationState,
  verificationStateSchema,
} from './verificationState';

/** The outcome of the dormant-account check, which is revealed only to a caller with the right code. */
export type NameCheck = 'passed' | 'name_required' | 'name_mismatch';

interface CodeAttempt {
  phone: string;
  code: string;
  /** Repeating a successful attempt with this unguessable value succeeds until the code expires. */
  retryKey?: string;
}

/**
 * Uses up the code, or fails with the reason. Every outcome is written with a precondition before it is
 * revealed, so concurrent attempts are counted one by one.
 */
export function consumeCode(
  context: ServerContext,
  { phone, code, retryKey }: CodeAttempt,
  checkName: () => Promise<NameCheck> = () => Promise.resolve('passed'),
): Promise<void> {
  const reference = getVerificationReference(context, phone);
  const retryKeyHash = retryKey === undefined ? null : hashValue(context, retryKey);
  return retryOnContention(async () => {
    const snapshot = await reference.get();
    const nowMs = context.getNow().getTime();
    const state = parseDocument(snapshot, verificationStateSchema);
    assertNotLocked(state?.lockedUntil ?? 0, nowMs);
    if (retryKeyHash !== null && state?.retryKeyHash === retryKeyHash && state.codeExpiresAt > nowMs) return;
    if (state === null || state.codeHash === null || state.codeExpiresAt <= nowMs) {
      throw new DomainError('code_expired', 'phone number has no valid code');
    }

    async function updateState(fields: Partial<VerificationState>): Promise<void> {
      await reference.update(fields, { lastUpdateTime: snapshot.updateTime });
    }

    const outcome = state.codeHash === hashCode(context, phone, code) ? await checkName() : 'code_mismatch';
    if (outcome === 'passed') return updateState({ codeHash: null, retryKeyHash, failedAttemptCount: 0 });
    if (outcome === 'name_required') {
      await updateState({ failedAttemptCount: state.failedAttemptCount });
      throw new DomainError(outcome, 'account is dormant and accountName is missing');
    }

    const failedAttemptCount = state.failedAttemptCount + 1;
    if (failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) {
      const lockedUntil = nowMs + CODE_LOCK_MINUTES * millisecondsInMinute;
      await updateState({ codeHash: null, failedAttemptCount: 0, lockedUntil });
      return assertNotLocked(lockedUntil, nowMs);
    }
    await updateState({ failedAttemptCount });
    throw new DomainError(outcome, `attempt ${failedAttemptCount} of ${MAX_CODE_ATTEMPT_COUNT} failed`, {
      count: MAX_CODE_ATTEMPT_COUNT - failedAttemptCount,
    });
  });
}
