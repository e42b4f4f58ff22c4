import { z } from 'zod';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../schemas';

/** The last step of a student's sign-up. */
export const profileSetupSchema = z.object({
  fullName: createRequiredTextSchema(MAX_NAME_LENGTH),
  school: createRequiredTextSchema(MAX_NAME_LENGTH),
  gradYear: z.int().nullable().pipe(z.int('required')),
  visible: z.boolean(),
});
export type ProfileSetup = z.output<typeof profileSetupSchema>;
