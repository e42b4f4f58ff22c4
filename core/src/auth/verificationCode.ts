import { removeSeparators } from '../text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_LOCK_MINUTES = 10;
export const CODE_RESEND_INTERVAL_SECONDS = 60;
export const MAX_CODES_PER_NUMBER_PER_HOUR = 5;
/** A campus or a mobile carrier puts many students behind one address. */
export const MAX_CODES_PER_ADDRESS_PER_HOUR = 300;
/** Bounds the cost of SMS pumping, which targets numbers abroad. */
export const MAX_INTERNATIONAL_CODES_PER_DAY = 200;
/** Carriers reassign unused numbers, so a login after this long also needs the account's name. */
export const DORMANT_ACCOUNT_DAYS = 90;

/** The ASCII digits of `input`, which may be full-width or spaced. */
export function extractDigits(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '');
}

/** Returns six ASCII digits, or null. */
export function normalizeVerificationCode(input: string): string | null {
  const code = removeSeparators(input);
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}
