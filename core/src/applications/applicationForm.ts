import { z } from 'zod';
import { MAX_MOTIVATION_LENGTH } from '../resume';
import { createTextSchema, idSchema } from '../schemas';

/** What the student chooses for one posting. `motivation` replaces the résumé's in the submitted copy only. */
export const applicationFormSchema = z.object({
  motivation: createTextSchema(MAX_MOTIVATION_LENGTH),
  entrySheetId: idSchema.nullable(),
});
export type ApplicationFormValues = z.output<typeof applicationFormSchema>;
