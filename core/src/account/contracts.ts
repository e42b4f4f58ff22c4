import { z } from 'zod';
import { ROLES } from '../auth';
import { emptySchema, idSchema } from '../schemas';
import { reportFormSchema, reportSourceSchema } from './abuseReport';

export const EXPORT_LINK_LIFETIME_HOURS = 24;

/** A student's counterpart is a company, and a recruiter's is a student. */
const counterpartSchema = z.object({ counterpartId: idSchema });

/** What deleting an account means for its company. */
const companyEffectSchema = z.enum(['none', 'closes_company', 'handover_required']);
export type CompanyEffect = z.output<typeof companyEffectSchema>;

export const ACCOUNT_CONTRACTS = {
  blockCounterpart: { request: counterpartSchema, response: emptySchema },
  unblockCounterpart: { request: counterpartSchema, response: emptySchema },
  reportCounterpart: {
    request: counterpartSchema.extend({
      ...reportFormSchema.shape,
      source: reportSourceSchema,
      /** Made on the device, so that a retry stores no second report. */
      requestId: idSchema,
    }),
    response: emptySchema,
  },
  exportAccountData: { request: emptySchema, response: z.object({ json: z.string() }) },
  previewAccountDeletion: {
    request: emptySchema,
    response: z.object({ role: z.enum(ROLES).nullable(), companyEffect: companyEffectSchema }),
  },
  deleteAccount: {
    // Whether the user was told, and agreed, that their company closes.
    request: z.object({ closesCompany: z.boolean() }),
    response: emptySchema,
  },
};
