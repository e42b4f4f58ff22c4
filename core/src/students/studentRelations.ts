import { z } from 'zod';
import { idSchema } from '../schemas';

/**
 * `studentRelations/{studentId}`: the IDs of a student's `blocks` and `eventReservations`, oldest first.
 * The server writes it in one commit with them, so that a list filters and marks its rows with one read.
 */
export const studentRelationsSchema = z.object({
  blockedCompanyIds: z.array(idSchema).default([]),
  reservedEventIds: z.array(idSchema).default([]),
});
export type StudentRelations = z.output<typeof studentRelationsSchema>;
