import {
  companySchema,
  interestSchema,
  postingSchema,
  recruiterSchema,
  studentProfileSchema,
  threadSchema,
  userSchema,
} from '@engawa/core';
import { describe, expect, it } from 'vitest';
import { listDocuments } from '../../../functions/src/runtime/documents';
import { createTestContext } from '../../support/createTestContext';
import {
  createCompany,
  createInterest,
  createPosting,
  createRecruiter,
  createStudent,
  createThread,
} from '../../support/creators';

describe('creators', async () => {
  const context = createTestContext();
  const company = await createCompany(context);
  const student = await createStudent(context);
  await createRecruiter(context, { companyId: company.id });
  await createPosting(context, { companyId: company.id });
  await createThread(context, { company, student });
  await createInterest(context, { company, student });

  it.each([
    ['companies', 1, companySchema],
    ['users', 2, userSchema],
    ['studentProfiles', 1, studentProfileSchema],
    ['recruiters', 1, recruiterSchema],
    ['postings', 1, postingSchema],
    ['threads', 1, threadSchema],
    ['interests', 1, interestSchema],
  ])('store %s that match their schema', async (collectionPath, expectedCount, schema) => {
    const documents = await listDocuments<unknown>(context.firestore.collection(collectionPath), schema);

    expect(documents).toHaveLength(expectedCount);
  });

  it('set the role claim', async () => {
    const { customClaims } = await context.auth.getUser(student.id);

    expect(customClaims).toEqual({ role: 'student' });
  });
});
