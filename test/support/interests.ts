import { buildInterestId, type InterestDirection, interestSchema } from '@engawa/core';
import { findDocument } from '../../functions/src/runtime/documents';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { setStudentRelation } from '../../functions/src/students/setStudentRelation';
import { createCompany, createInterest, createRecruiter, createStudent } from './creators';

type Parties = Awaited<ReturnType<typeof createParties>>;

/** A company with one recruiter, and a visible student. */
export async function createParties(
  context: ServerContext,
  profile: Parameters<typeof createStudent>[1] = {},
) {
  const company = await createCompany(context);
  const [recruiter, student] = await Promise.all([
    createRecruiter(context, { companyId: company.id }),
    createStudent(context, profile),
  ]);
  return { company, recruiter, student };
}

export function createOffer(
  context: ServerContext,
  parties: Parties,
  overrides: Parameters<typeof createInterest>[2] = {},
) {
  return createInterest(context, parties, {
    direction: 'offer',
    senderId: parties.recruiter.id,
    message: 'Shall we talk?',
    ...overrides,
  });
}

export function readInterest(
  context: ServerContext,
  { company, student }: Parties,
  direction: InterestDirection,
) {
  const interestId = buildInterestId(company.id, student.id, direction);
  return findDocument(context.firestore.doc(`interests/${interestId}`), interestSchema);
}

export function createPairBlock(
  context: ServerContext,
  { company, student }: Pick<Parties, 'company' | 'student'>,
  side: 'student' | 'recruiter',
) {
  const batch = context.firestore.batch();
  batch.set(context.firestore.doc(`blocks/${company.id}_${student.id}_${side}`), {
    companyId: company.id,
    companyName: company.name,
    studentId: student.id,
    studentName: student.fullName,
    side,
    createdAt: context.getNow(),
  });
  if (side === 'student') {
    setStudentRelation(context, batch, {
      studentId: student.id,
      field: 'blockedCompanyIds',
      targetId: company.id,
      isRelated: true,
    });
  }
  return batch.commit();
}

/** The `reason` of each rejected call. */
export function listFailureReasons(results: PromiseSettledResult<unknown>[]): string[] {
  return results.flatMap((result) => (result.status === 'rejected' ? result.reason.reason : []));
}
