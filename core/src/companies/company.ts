import { z } from 'zod';
import { INDUSTRIES, PREFECTURES } from '../catalog';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  storageKeySchema,
} from '../schemas';

export const MAX_TAGLINE_LENGTH = 100;
export const MAX_OVERVIEW_LENGTH = 1_000;
export const MAX_INTRO_LENGTH = 5_000;

/** The fields that any of the company's recruiters edits. */
export const companyPageSchema = z.object({
  tagline: createTextSchema(MAX_TAGLINE_LENGTH),
  intro: createTextSchema(MAX_INTRO_LENGTH),
  coverKey: storageKeySchema.nullable(),
  introVideoKey: storageKeySchema.nullable(),
});
export type CompanyPage = z.output<typeof companyPageSchema>;

/** The fields that only an admin edits. */
export const companyProfileSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  logoKey: storageKeySchema.nullable(),
  industry: z.enum(INDUSTRIES),
  overview: createTextSchema(MAX_OVERVIEW_LENGTH),
  foundedYear: z.int().nullable(),
  employees: z.int().nonnegative().nullable(),
  prefecture: z.enum(PREFECTURES),
  /** An http or https URL, or empty. */
  website: z
    .string()
    .max(300)
    .regex(/^(https?:\/\/\S+)?$/),
});
export type CompanyProfile = z.output<typeof companyProfileSchema>;

/** `companies/{companyId}` */
export const companySchema = z.object({
  id: idSchema,
  ...companyPageSchema.shape,
  ...companyProfileSchema.shape,
  status: z.enum(['active', 'suspended', 'closed']),
  /** How fast it usually answers Want to talk. Null unless that is worth showing. */
  replyTimeDays: z.int().nullable(),
  createdAt: instantSchema,
});
export type Company = z.output<typeof companySchema>;
