import { z } from 'zod';
import { idSchema, instantSchema } from '../schemas';

export const ROLES = ['student', 'recruiter'] as const;
export type Role = (typeof ROLES)[number];

/** `users/{userId}`: the authority on what a user may do. Only the server writes it. */
export const userSchema = z.object({
  id: idSchema,
  /** E.164. Null once the account is deleted or the number has passed to a new account. */
  phone: z.string().nullable(),
  /** Null until the role choice. */
  role: z.enum(ROLES).nullable(),
  /** Null for a student, and for a recruiter who has lost their company for `removalReason`. */
  companyId: idSchema.nullable(),
  removalReason: z.enum(['removed', 'company_closed']).nullable(),
  isAdmin: z.boolean(),
  isSuspended: z.boolean(),
  createdAt: instantSchema,
  lastActiveAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type User = z.output<typeof userSchema>;

export function isActiveUser(user: User | null): user is User {
  return user !== null && user.deletedAt === null && !user.isSuspended;
}
