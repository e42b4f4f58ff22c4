import { buildBlockId, getJapanDate, type Posting, ROLES } from '@engawa/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { subDays } from 'date-fns';
import { omit } from 'es-toolkit/object';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { buildApplication, createApplication } from '../support/applications';
import { createRulesHarness } from '../support/createRulesHarness';
import { createPosting, createStudent } from '../support/creators';

const { clients, company, otherCompany, student, otherStudent, context, createClient, seed } =
  await createRulesHarness();

const INVALID_FIELDS: [string, object][] = [
  ['an extra field', { score: 1 }],
  ['status interview', { status: 'interview' }],
  ['an offerResponse', { offerResponse: 'accepted' }],
  ['a createdAt of the client', { createdAt: new Date(0) }],
  ['an updatedAt of the client', { updatedAt: new Date(0) }],
  ['an overlong companyName', { companyName: 'a'.repeat(1_601) }],
  ["another company's logo", { companyLogoKey: `companies/${otherCompany.id}/logo.jpg` }],
  ["another company's companyId", { companyId: otherCompany.id }],
  ['another postingTitle', { postingTitle: 'Director' }],
  ['a postingId that is not in its ID', { postingId: 'other-posting' }],
  ["another student's studentId", { studentId: otherStudent.id }],
  ['a null resume', { resume: null }],
  ['an entrySheet with an extra field', { entrySheet: { title: '', questions: [], score: 1 } }],
  ['an overlong entrySheet title', { entrySheet: { title: 'a'.repeat(1_601), questions: [] } }],
  ['21 questions', { entrySheet: { title: '', questions: Array(21).fill({ q: '', a: '' }) } }],
];

const INVALID_RESUME_FIELDS: [string, object][] = [
  ['an extra field', { qrToken: 'token' }],
  ['another phone number', { phone: otherStudent.phone }],
  ["another student's photo", { photoKey: `students/${otherStudent.id}/photo.jpg` }],
  ['a selfPr that is not text', { selfPr: 1 }],
  ['an empty fullName', { fullName: '' }],
  ['an empty kana', { kana: '' }],
  ['an empty school', { school: '' }],
  ['a null birthDate', { birthDate: null }],
  ['a null gradYear', { gradYear: null }],
];

describe.each([
  ['a first application', false],
  ['an application after a withdrawal', true],
])('%s', (_title, isReplacement) => {
  /** Every optional part is filled, so that the rules evaluate as many expressions as they can. */
  async function prepareSubmission(postingOverrides: Partial<Posting> = {}, applicant = student) {
    const posting = await createPosting(context, {
      companyId: company.id,
      deadline: '2099-12-31',
      ...postingOverrides,
    });
    const parties = { posting, student: applicant };
    if (isReplacement) await createApplication(context, parties, { status: 'withdrawn' });
    const { id, ...application } = buildApplication(parties);
    const fields = {
      ...application,
      companyLogoKey: `companies/${company.id}/logo.jpg`,
      resume: {
        ...application.resume,
        photoKey: `students/${applicant.id}/photo.jpg`,
        jobHuntStatus: 'done',
      },
      entrySheet: { title: 'Sheet', questions: [{ q: 'Why?', a: 'Because.', characterLimit: null }] },
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    };
    const submitApplication = (overrides: object = {}, client = clients.student) =>
      setDoc(doc(client, 'applications', id), { ...fields, ...overrides });
    return { fields, submitApplication };
  }

  it('is allowed with every optional part', async () => {
    const { submitApplication } = await prepareSubmission();
    await assertSucceeds(submitApplication());
  });

  it('is allowed without an entry sheet, a logo or a deadline', async () => {
    const { submitApplication } = await prepareSubmission({ deadline: null });
    await assertSucceeds(submitApplication({ entrySheet: null, companyLogoKey: null }));
  });

  it('is allowed on the day of the deadline in Japan', async () => {
    const { submitApplication } = await prepareSubmission({ deadline: getJapanDate(new Date()) });
    await assertSucceeds(submitApplication());
  });

  it.each<[string, Partial<Posting>]>([
    ['whose deadline was yesterday in Japan', { deadline: getJapanDate(subDays(new Date(), 1)) }],
    ['that is closed', { status: 'closed' }],
    ['that is a draft', { status: 'draft' }],
  ])('is denied for a posting %s', async (_description, postingOverrides) => {
    const { submitApplication } = await prepareSubmission(postingOverrides);
    await assertFails(submitApplication());
  });

  it.each(['guest', 'otherStudent', 'recruiter', 'otherRecruiter'] as const)(
    'is denied to %s',
    async (clientName) => {
      const { submitApplication } = await prepareSubmission();
      await assertFails(submitApplication({}, clients[clientName]));
    },
  );

  it.each(INVALID_FIELDS)('is denied with %s', async (_description, overrides) => {
    const { submitApplication } = await prepareSubmission();
    await assertFails(submitApplication(overrides));
  });

  it.each(INVALID_RESUME_FIELDS)('is denied when the résumé has %s', async (_description, overrides) => {
    const { fields, submitApplication } = await prepareSubmission();
    await assertFails(submitApplication({ resume: { ...fields.resume, ...overrides } }));
  });

  it('is denied when the résumé lacks a field', async () => {
    const { fields, submitApplication } = await prepareSubmission();
    await assertFails(submitApplication({ resume: omit(fields.resume, ['jobHuntStatus']) }));
  });

  it.each(ROLES)('is denied after a block by the %s', async (side) => {
    const blockedStudent = await createStudent(context);
    const { submitApplication } = await prepareSubmission({}, blockedStudent);
    await seed(`blocks/${buildBlockId(company.id, blockedStudent.id, side)}`, { side });
    await assertFails(submitApplication({}, createClient(blockedStudent.id, { role: 'student' })));
  });

  it('is denied to a suspended student', async () => {
    const suspendedStudent = await createStudent(context, {}, { isSuspended: true });
    const { submitApplication } = await prepareSubmission({}, suspendedStudent);
    await assertFails(submitApplication({}, createClient(suspendedStudent.id, { role: 'student' })));
  });

  it('is denied a second time', async () => {
    const { submitApplication } = await prepareSubmission();
    await submitApplication();
    await assertFails(submitApplication());
  });
});
