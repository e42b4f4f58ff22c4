import { type User, userSchema } from '@engawa/core';
import type { Seeder } from './Seeder';

type Account = Pick<User, 'id' | 'phone' | 'role' | 'companyId' | 'isAdmin'>;

export async function seedAccount(seeder: Seeder, { id, ...account }: Account): Promise<void> {
  await seeder.context.auth.importUsers([{ uid: id, customClaims: { role: account.role } }]);
  seeder.addDocument(`users/${id}`, userSchema, {
    ...account,
    removalReason: null,
    isSuspended: false,
    createdAt: seeder.getTime({ day: -60, time: '12:00' }),
    lastActiveAt: seeder.now,
    deletedAt: null,
  });
}

/** Numbers from 070-1000-0000 up. Development sends no SMS, so they reach nobody. */
export function buildPhoneNumber(serialNumber: number): string {
  return `+81701000${String(serialNumber).padStart(4, '0')}`;
}
