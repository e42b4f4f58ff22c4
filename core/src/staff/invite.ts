import { z } from 'zod';
import { idSchema, instantSchema } from '../schemas';
import { removeSeparators } from '../text';

/** Crockford's Base32, which leaves out the letters that are mistaken for digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;
export const INVITE_LIFETIME_DAYS = 7;

/** `invites/{inviteCode}`. Using or revoking an invite deletes it. */
export const inviteSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  isAdmin: z.boolean(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Invite = z.output<typeof inviteSchema>;

export function normalizeInviteCode(input: string): string | null {
  const code = removeSeparators(input).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
  const isValid =
    code.length === INVITE_CODE_LENGTH && [...code].every((symbol) => INVITE_CODE_ALPHABET.includes(symbol));
  return isValid ? code : null;
}

/** `ABCD-EFGH-JKMN` */
export function formatInviteCode(inviteCode: string): string {
  return inviteCode.replace(/(.{4})(?=.)/g, '$1-');
}
