import { z } from 'zod';
import { LANGUAGES } from '../catalog';
import {
  createNormalizedSchema,
  createRequiredTextSchema,
  emptySchema,
  idSchema,
  MAX_NAME_LENGTH,
} from '../schemas';
import { normalizePhoneNumber } from './normalizePhoneNumber';
import { normalizeVerificationCode } from './verificationCode';

export const phoneFormSchema = z.object({
  phone: createNormalizedSchema(normalizePhoneNumber, 'mobile_number'),
});

export const accountNameFormSchema = z.object({ accountName: createRequiredTextSchema(MAX_NAME_LENGTH) });

const codeRequestSchema = phoneFormSchema.extend({
  code: createNormalizedSchema(normalizeVerificationCode, 'invalid'),
});

export const AUTH_CONTRACTS = {
  requestCode: {
    request: phoneFormSchema.extend({ language: z.enum(LANGUAGES).default('ja') }),
    response: emptySchema,
  },
  verifyCode: {
    request: codeRequestSchema.extend({
      /** Random and secret. A used code works again only in an identical request, as after a lost response. */
      requestId: idSchema,
      // After the reason `name_required`, the caller either names the account or starts a new one.
      accountName: accountNameFormSchema.shape.accountName.optional(),
      startsNewAccount: z.boolean().optional(),
    }),
    response: z.object({ customToken: z.string() }),
  },
  chooseStudentRole: { request: emptySchema, response: emptySchema },
  changePhoneNumber: { request: codeRequestSchema, response: emptySchema },
  recordActivity: { request: emptySchema, response: emptySchema },
};
