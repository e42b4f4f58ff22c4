import {
  type Application,
  APPLICATION_STATUSES,
  type ApplicationStatus,
  buildBlockId,
  buildThreadId,
  getErrorReason,
  ROLES,
} from '@engawa/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setApplicationStatus } from '../../../functions/src/applications/setApplicationStatus';
import { createApplicationFixture, findApplication, updateApplication } from '../../support/applications';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter, createThread } from '../../support/creators';

const EXPECTED_TRANSITIONS = [
  'submitted>reviewing',
  'submitted>interview',
  'submitted>rejected',
  'reviewing>interview',
  'reviewing>rejected',
  'interview>offer',
  'interview>rejected',
  'rejected>reviewing',
];

interface RequestOverrides {
  userId?: string | null;
  expectedStatus?: ApplicationStatus;
}

async function setUpApplication(overrides: Partial<Application> = {}) {
  const context = createTestContext();
  const fixture = await createApplicationFixture(context, overrides);
  const { application, company, recruiter, student } = fixture;
  const threadId = buildThreadId(company.id, student.id);
  return {
    ...fixture,
    context,
    threadId,
    changeStatus: (
      status: ApplicationStatus,
      { userId = recruiter.id, expectedStatus = application.status }: RequestOverrides = {},
    ) =>
      setApplicationStatus(context, buildCaller(userId), {
        applicationId: application.id,
        expectedStatus,
        status,
      }),
    readStatus: async () => (await findApplication(context, fixture))?.status,
    readThread: async () => (await context.firestore.doc(`threads/${threadId}`).get()).data(),
  };
}

describe('setApplicationStatus', () => {
  it('applies exactly the allowed transitions of any sequence of requests', async () => {
    const { context, application, changeStatus, readStatus } = await setUpApplication();
    const statusArbitrary = fc.constantFrom(...APPLICATION_STATUSES);
    const requestsArbitrary = fc.array(statusArbitrary, { minLength: 4, maxLength: 8 });

    const property = fc.asyncProperty(statusArbitrary, requestsArbitrary, async (initialStatus, requests) => {
      await updateApplication(context, application.id, { status: initialStatus });
      let expectedStatus = initialStatus;
      for (const status of requests) {
        const isAllowed = EXPECTED_TRANSITIONS.includes(`${expectedStatus}>${status}`);
        const outcome = await changeStatus(status, { expectedStatus }).then(() => 'applied', getErrorReason);
        expect(outcome).toBe(isAllowed ? 'applied' : 'invalid_request');
        if (isAllowed) expectedStatus = status;
      }
      expect(await readStatus()).toBe(expectedStatus);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('notifies the student with a link to the application', async () => {
    const { context, application, student, changeStatus } = await setUpApplication();

    await changeStatus('reviewing');

    expect(context.sentPushes).toMatchObject([
      { userId: student.id, url: `engawa://applications/${application.id}` },
    ]);
  });

  it('has one effect when it is sent twice at once', async () => {
    const { context, changeStatus } = await setUpApplication();

    await Promise.all([changeStatus('interview'), changeStatus('interview')]);

    expect(context.sentPushes).toHaveLength(1);
  });

  it('lets one of two concurrent recruiters win, and tells the other', async () => {
    const { context, company, changeStatus, readStatus } = await setUpApplication({ status: 'interview' });
    const colleague = await createRecruiter(context, { companyId: company.id });

    const outcomes = await Promise.all([
      changeStatus('offer').then(() => 'offer', getErrorReason),
      changeStatus('rejected', { userId: colleague.id }).then(() => 'rejected', getErrorReason),
    ]);

    expect(outcomes.sort()).toEqual(['application_changed', await readStatus()]);
  });

  it('fails with application_changed when the student has just withdrawn', async () => {
    const { context, application, changeStatus, readStatus } = await setUpApplication({
      status: 'interview',
    });
    await updateApplication(context, application.id, { status: 'withdrawn' });

    await expect(changeStatus('offer')).rejects.toMatchObject({ reason: 'application_changed' });
    expect(await readStatus()).toBe('withdrawn');
  });

  it('moves an application whose résumé copy is malformed', async () => {
    const { context, application, changeStatus } = await setUpApplication();
    await updateApplication(context, application.id, { 'resume.education': [1] });

    await changeStatus('rejected');

    expect((await context.firestore.doc(`applications/${application.id}`).get()).get('status')).toBe(
      'rejected',
    );
  });

  it("fails for a deleted user's application", async () => {
    const { changeStatus } = await setUpApplication({ resume: null });

    await expect(changeStatus('interview')).rejects.toMatchObject({ reason: 'student_unavailable' });
  });
});

describe('the caller of setApplicationStatus', () => {
  it("cannot change another company's application, or learn that it exists", async () => {
    const { context, changeStatus, readStatus } = await setUpApplication();
    const otherRecruiter = await createRecruiter(context, { companyId: (await createCompany(context)).id });

    await expect(changeStatus('rejected', { userId: otherRecruiter.id })).rejects.toMatchObject({
      reason: 'not_found',
    });
    expect(await readStatus()).toBe('submitted');
  });

  it('cannot be the applicant', async () => {
    const { student, changeStatus } = await setUpApplication();

    await expect(changeStatus('interview', { userId: student.id })).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });

  it('cannot be a guest', async () => {
    const { changeStatus } = await setUpApplication();

    await expect(changeStatus('interview', { userId: null })).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });
});

describe('the thread of an interview', () => {
  it('is created with the posting as its origin', async () => {
    const { posting, recruiter, threadId, changeStatus, readThread } = await setUpApplication();

    expect(await changeStatus('interview')).toEqual({ threadId });
    expect(await readThread()).toMatchObject({
      isOpen: true,
      origin: { kind: 'interview', senderId: recruiter.id, text: posting.title },
    });
  });

  it('is the existing thread of the pair', async () => {
    const { context, company, student, threadId, changeStatus, readThread } = await setUpApplication();
    await createThread(context, { company, student });

    expect(await changeStatus('interview')).toEqual({ threadId });
    expect(await readThread()).toMatchObject({ origin: { kind: 'want_to_talk' } });
  });

  it('is not created by another status', async () => {
    const { changeStatus, readThread } = await setUpApplication();

    await changeStatus('reviewing');

    expect(await readThread()).toBeUndefined();
  });

  it.each(ROLES)('is neither created nor announced after a block by the %s', async (side) => {
    const { context, company, student, changeStatus, readThread } = await setUpApplication();
    await context.firestore.doc(`blocks/${buildBlockId(company.id, student.id, side)}`).set({ side });

    expect(await changeStatus('interview')).toEqual({ threadId: null });
    expect(await readThread()).toBeUndefined();
    expect(context.sentPushes).toEqual([]);
  });
});
