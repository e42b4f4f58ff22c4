import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  storageKeySchema,
} from '../schemas';

/** The fields that a recruiter edits. */
export const recruiterProfileSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH),
  title: createTextSchema(MAX_NAME_LENGTH),
  photoKey: storageKeySchema.nullable(),
});
export type RecruiterProfile = z.output<typeof recruiterProfileSchema>;

/** No stricter than the rules, so that a recruiter cannot hide from the staff list with a malformed name. */
export const storedRecruiterProfileSchema = recruiterProfileSchema.extend({
  displayName: z.string(),
  title: z.string(),
});

/** `recruiters/{userId}`. It outlives a removal, so that messages keep their author, but not a deletion. */
export const recruiterSchema = z.object({
  id: idSchema,
  ...storedRecruiterProfileSchema.shape,
  companyId: idSchema.nullable(),
  isAdmin: z.boolean(),
  /** Set by the recruiter's own suspension, not their company's. Students are not shown such a recruiter. */
  isSuspended: z.boolean().optional(),
});
export type Recruiter = z.output<typeof recruiterSchema>;
