import { describe, expect, it } from 'vitest';
import { deletePosting } from '../../../functions/src/postings/deletePosting';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createPosting, createRecruiter, createStudent } from '../../support/creators';

const context = createTestContext();

async function createScenario() {
  const company = await createCompany(context);
  const recruiter = await createRecruiter(context, { companyId: company.id });
  const posting = await createPosting(context, { companyId: company.id });
  return { caller: buildCaller(recruiter.id), request: { postingId: posting.id } };
}

describe('deletePosting', () => {
  it('deletes a posting without applications', async () => {
    const { caller, request } = await createScenario();

    await deletePosting(context, caller, request);

    expect((await context.firestore.doc(`postings/${request.postingId}`).get()).exists).toBe(false);
  });

  it('succeeds when it is repeated', async () => {
    const { caller, request } = await createScenario();
    await deletePosting(context, caller, request);

    await expect(deletePosting(context, caller, request)).resolves.toEqual({});
  });

  it.each(['submitted', 'withdrawn'])('refuses a posting with a %s application', async (status) => {
    const { caller, request } = await createScenario();
    await context.firestore.doc(`applications/${request.postingId}_student`).set({ ...request, status });

    await expect(deletePosting(context, caller, request)).rejects.toMatchObject({
      reason: 'posting_has_applications',
    });
  });

  it("refuses another company's recruiter", async () => {
    const [{ request }, { caller }] = await Promise.all([createScenario(), createScenario()]);

    await expect(deletePosting(context, caller, request)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('refuses a student', async () => {
    const [{ request }, student] = await Promise.all([createScenario(), createStudent(context)]);

    await expect(deletePosting(context, buildCaller(student.id), request)).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});
