import { buildThreadId, type ThreadOrigin, threadSchema } from '@engawa/core';
import { uniqBy } from 'es-toolkit/array';
import { buildThreadRecruiterFields } from '../../functions/src/staff/recruiterCopies';
import { buildPair } from './buildPair';
import { buildRecruiterProfile } from './buildRecruiterProfile';
import type { CompanyId } from './content/companies';
import { getAdminId, STAFF } from './content/staff';
import type { StudentId } from './content/students';
import type { Seeder } from './Seeder';

export interface DemoMatch {
  companyId: CompanyId;
  studentId: StudentId;
  origin: ThreadOrigin;
  createdAt: Date;
}

/** A pair's first entry in `matches` starts its thread. Triggers fill in the last message and unread counts. */
export function seedThreads(seeder: Seeder, matches: DemoMatch[]): void {
  const firstMatches = uniqBy(matches, ({ companyId, studentId }) => buildThreadId(companyId, studentId));
  for (const { companyId, studentId, origin, createdAt } of firstMatches) {
    seeder.addDocument(`threads/${buildThreadId(companyId, studentId)}`, threadSchema, {
      ...buildPair(seeder, companyId, studentId),
      origin,
      ...buildThreadRecruiterFields(
        getAdminId(companyId),
        buildRecruiterProfile(seeder, STAFF[companyId][0]),
      ),
      isOpen: true,
      closureReason: null,
      createdAt,
      lastMessageAt: createdAt,
      lastMessage: null,
      studentUnreadCount: 0,
      companyUnreadCount: 0,
    });
  }
}
