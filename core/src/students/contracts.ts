import { z } from 'zod';
import { companyProfileViewSchema } from '../resume';
import { idSchema } from '../schemas';
import { studentFiltersSchema } from './studentFilters';
import { studentIndexEntrySchema, studentSummarySchema } from './studentIndex';

const cursorSchema = studentIndexEntrySchema.pick({ id: true, updatedAtMs: true });
export type StudentCursor = z.output<typeof cursorSchema>;

export const STUDENT_CONTRACTS = {
  searchStudents: {
    request: z.object({ filters: studentFiltersSchema, cursor: cursorSchema.nullable() }),
    // A page can be short or empty and still have a next one.
    response: z.object({ students: z.array(studentSummarySchema), nextCursor: cursorSchema.nullable() }),
  },
  getStudentProfile: {
    request: z.object({ studentId: idSchema }),
    response: z.object({ profile: companyProfileViewSchema, acceptsOffers: z.boolean() }),
  },
};
