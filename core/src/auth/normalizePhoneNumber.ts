import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { removeSeparators } from '../text';

const MAX_INPUT_LENGTH = 50;

/** Returns E.164, or null unless `input` is a valid mobile number. The default region is Japan. */
export function normalizePhoneNumber(input: string): string | null {
  if (input.length > MAX_INPUT_LENGTH) return null;
  const digits = removeSeparators(input).replace(/[().]/g, '');
  const phoneNumber = parsePhoneNumberFromString(digits, { defaultCountry: 'JP', extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function isJapanesePhoneNumber(phone: string): boolean {
  return phone.startsWith('+81');
}

/** `090-1234-5678` for a Japanese E.164 number, and the international format for any other. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber?.format(isJapanesePhoneNumber(phone) ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}
