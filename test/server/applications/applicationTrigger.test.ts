import { type Application, buildBlockId, EMPTY_STATUS_COUNTS } from '@engawa/core';
import { describe, expect, it } from 'vitest';
import { notifyStudentAction } from '../../../functions/src/applications/notifyStudentAction';
import { updateApplicationCounts } from '../../../functions/src/applications/updateApplicationCounts';
import type { ServerContext } from '../../../functions/src/runtime/ServerContext';
import { createApplication, createApplicationFixture } from '../../support/applications';
import { createTestContext } from '../../support/createTestContext';
import { createPosting, createStudent } from '../../support/creators';

async function readCounts(context: ServerContext, companyId: string): Promise<unknown> {
  return (await context.firestore.doc(`applicationCounts/${companyId}`).get()).get('countsByPostingId');
}

describe('updateApplicationCounts', () => {
  it('gives the same counts however often it runs', async () => {
    const context = createTestContext();
    const { application, company, posting } = await createApplicationFixture(context);
    await createApplication(context, { posting, student: await createStudent(context) }, { status: 'offer' });

    await updateApplicationCounts(context, application);
    await updateApplicationCounts(context, application);

    expect(await readCounts(context, company.id)).toEqual({
      [posting.id]: { ...EMPTY_STATUS_COUNTS, submitted: 1, offer: 1 },
    });
  });

  it("keeps both postings' counts when they are updated at once", async () => {
    const context = createTestContext();
    const { application, company, posting, student } = await createApplicationFixture(context);
    const otherPosting = await createPosting(context, { companyId: company.id });
    const otherApplication = await createApplication(
      context,
      { posting: otherPosting, student },
      { status: 'rejected' },
    );

    await Promise.all(
      [application, otherApplication].map((changed) => updateApplicationCounts(context, changed)),
    );

    expect(await readCounts(context, company.id)).toEqual({
      [posting.id]: { ...EMPTY_STATUS_COUNTS, submitted: 1 },
      [otherPosting.id]: { ...EMPTY_STATUS_COUNTS, rejected: 1 },
    });
  });
});

describe('notifyStudentAction', () => {
  type Change = [before: Partial<Application> | null, after: Partial<Application>];

  async function listPushBodies([before, after]: Change) {
    const context = createTestContext();
    const { application, recruiter } = await createApplicationFixture(context);
    await context.firestore.doc(`userSettings/${recruiter.id}`).set({ language: 'en' });
    const runTrigger = () =>
      notifyStudentAction(
        context,
        before && { ...application, ...before },
        { ...application, ...after },
        'trigger',
      );
    await Promise.all([runTrigger(), runTrigger()]);
    return context.sentPushes.map(({ body }) => body);
  }

  it.each<[string, Change]>([
    ['Hana Sato applied.', [null, {}]],
    ['Hana Sato applied.', [{ status: 'withdrawn' }, { status: 'submitted' }]],
    ['Hana Sato withdrew their application.', [{}, { status: 'withdrawn' }]],
    [
      'Hana Sato accepted your job offer.',
      [{ status: 'offer' }, { status: 'offer', offerResponse: 'accepted' }],
    ],
    [
      'Hana Sato declined your job offer.',
      [{ status: 'offer' }, { status: 'offer', offerResponse: 'declined' }],
    ],
  ])('tells the recruiter "%s" once, although the trigger runs twice', async (expectedBody, change) => {
    expect(await listPushBodies(change)).toEqual([expectedBody]);
  });

  it.each<[string, Change]>([
    ["the company's own change", [{}, { status: 'reviewing' }]],
    ['a change that keeps the status', [{}, { updatedAt: 1 }]],
    ['the deletion of an account', [{}, { status: 'withdrawn', resume: null }]],
  ])('sends nothing for %s', async (_description, change) => {
    expect(await listPushBodies(change)).toEqual([]);
  });

  it('sends nothing for a blocked pair', async () => {
    const context = createTestContext();
    const { application, company, student } = await createApplicationFixture(context);
    await context.firestore.doc(`blocks/${buildBlockId(company.id, student.id, 'recruiter')}`).set({});

    await notifyStudentAction(context, application, { ...application, status: 'withdrawn' }, 'trigger');

    expect(context.sentPushes).toEqual([]);
  });
});
