import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_INTERVAL_SECONDS,
  DomainError,
  isJapanesePhoneNumber,
  type Language,
  MAX_CODES_PER_ADDRESS_PER_HOUR,
  MAX_CODES_PER_NUMBER_PER_HOUR,
  MAX_INTERNATIONAL_CODES_PER_DAY,
  redactText,
} from '@engawa/core';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { consumeRateLimit, type RateLimit } from '../runtime/consumeRateLimit';
import type { CallableHandler } from '../runtime/createCallable';
import { parseDocument, type StoredFields } from '../runtime/documents';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';
import {
  assertNotLocked,
  getVerificationReference,
  hashCode,
  verificationStateSchema,
} from './verificationState';

const ADDRESS_LIMIT: RateLimit = {
  name: 'codesByAddress',
  maxCount: MAX_CODES_PER_ADDRESS_PER_HOUR,
  windowMs: millisecondsInHour,
};
const INTERNATIONAL_LIMIT: RateLimit = {
  name: 'internationalCodes',
  maxCount: MAX_INTERNATIONAL_CODES_PER_DAY,
  windowMs: millisecondsInDay,
};

const SMS_TEMPLATES: Record<Language, (code: string) => string> = {
  en: (code) =>
    `Your Engawa code is ${code}. It expires in ${CODE_LIFETIME_MINUTES} minutes. Never share it.`,
  ja: (code) =>
    `Engawaの認証コード: ${code}\n${CODE_LIFETIME_MINUTES}分間有効です。他の人には教えないでください。`,
};

function assertSendAllowed(sendTimes: number[], nowMs: number): void {
  const seconds = Math.ceil(
    CODE_RESEND_INTERVAL_SECONDS - (nowMs - Math.max(0, ...sendTimes)) / millisecondsInSecond,
  );
  if (seconds > 0)
    throw new DomainError('code_resend_too_soon', `next code is allowed in ${seconds} seconds`, { seconds });
  if (sendTimes.length >= MAX_CODES_PER_NUMBER_PER_HOUR) {
    const minutes = Math.ceil((Math.min(...sendTimes) + millisecondsInHour - nowMs) / millisecondsInMinute);
    throw new DomainError('rate_limited', `phone number had ${sendTimes.length} codes within an hour`, {
      minutes,
    });
  }
}

/** Returns the send time that it recorded. */
function storeCode(context: ServerContext, phone: string, code: string): Promise<number> {
  const reference = getVerificationReference(context, phone);
  return retryOnContention(async () => {
    const snapshot = await reference.get();
    const nowMs = context.getNow().getTime();
    const state = parseDocument(snapshot, verificationStateSchema);
    const sendTimes = state?.sendTimes.filter((sendTime) => nowMs - sendTime < millisecondsInHour) ?? [];
    assertNotLocked(state?.lockedUntil ?? 0, nowMs);
    assertSendAllowed(sendTimes, nowMs);

    const fields = {
      codeHash: hashCode(context, phone, code),
      retryKeyHash: null,
      codeExpiresAt: nowMs + CODE_LIFETIME_MINUTES * millisecondsInMinute,
      // Replacing a code that is still valid must not earn more tries.
      failedAttemptCount: state && state.codeExpiresAt > nowMs ? state.failedAttemptCount : 0,
      lockedUntil: 0,
      sendTimes: [...sendTimes, nowMs],
      expiresAt: new Date(nowMs + millisecondsInHour),
    } satisfies StoredFields<typeof verificationStateSchema>;
    await (snapshot.exists
      ? reference.update(fields, { lastUpdateTime: snapshot.updateTime })
      : reference.create(fields));
    return nowMs;
  });
}

/** Never reads `users`, so neither the reply nor its timing shows whether the number has an account. */
export const requestCode: CallableHandler<'requestCode'> = async (context, caller, { phone, language }) => {
  await consumeRateLimit(context, ADDRESS_LIMIT, caller.ipAddress);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const sendTime = await storeCode(context, phone, code);
  try {
    if (!isJapanesePhoneNumber(phone)) await consumeRateLimit(context, INTERNATIONAL_LIMIT, 'all');
    await context.smsSender.send(phone, SMS_TEMPLATES[language](code));
    return {};
  } catch (error) {
    // A code that was not sent does not count, so Retry works at once; and nobody may guess it.
    await getVerificationReference(context, phone).update({
      codeHash: null,
      sendTimes: FieldValue.arrayRemove(sendTime),
    });
    if (error instanceof DomainError) throw error;
    logger.error('SmsSender.send failed', { cause: redactText(String(error)) });
    throw new DomainError('sms_failed', 'SmsSender.send failed');
  }
};
