import { z } from 'zod';
import { ROLES, type Role } from '../auth';
import { compositeIdSchema, idSchema, instantSchema } from '../schemas';

/**
 * Why the server ended a thread, an interest or a meeting. `recruiter_unavailable` ends the offers and
 * meetings of one deleted, suspended or removed recruiter, and never a thread.
 */
export const CLOSURE_REASONS = [
  'blocked',
  'student_deleted',
  'company_closed',
  'suspended',
  'recruiter_unavailable',
] as const;
export type ClosureReason = (typeof CLOSURE_REASONS)[number];

/** `blocks/{companyId}_{studentId}_{side}`, where `side` is the role that blocked. */
export const blockSchema = z.object({
  id: compositeIdSchema,
  companyId: idSchema,
  studentId: idSchema,
  side: z.enum(ROLES),
  companyName: z.string(),
  studentName: z.string(),
  createdAt: instantSchema,
});
export type Block = z.output<typeof blockSchema>;

export function buildBlockId(companyId: string, studentId: string, side: Role): string {
  return `${companyId}_${studentId}_${side}`;
}
