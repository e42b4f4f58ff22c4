import type { CallableName } from '@engawa/core';
import { randomBytes } from 'node:crypto';
import { issueInvite } from '../../../functions/src/staff/issueInvite';
import { receiveCode } from '../../support/auth';
import { generateId, generatePhoneNumber } from '../../support/builders';
import { createChat } from '../../support/chat';
import { createStudent, createUser } from '../../support/creators';
import { createPairBlock } from '../../support/interests';
import { context, createStaff, runCallable, type Scenario } from './scenarioFixtures';

export async function setUpStudentCall<const Input>(input: Input) {
  return { callerId: (await createStudent(context)).id, input };
}

async function createCodeInput() {
  const phone = generatePhoneNumber();
  return { phone, code: await receiveCode(context, phone) };
}

async function createInviteFixture() {
  const { companyId, adminId } = await createStaff();
  const inviteCode = await issueInvite(context, { companyId, isAdmin: false, entropy: randomBytes(32) });
  return { adminId, inviteCode };
}

/** The callables of `auth`, `account`, `staff` and `notifications`. */
export const ACCOUNT_SCENARIOS = {
  requestCode: {
    setUp: () => Promise.resolve({ callerId: null, input: { phone: generatePhoneNumber() } }),
    effects: ['create verificationCodes', 'send sms'],
    repeatRefusal: 'code_resend_too_soon',
  },
  verifyCode: {
    setUp: async () => ({ callerId: null, input: { ...(await createCodeInput()), requestId: 'request' } }),
    effects: ['create users', 'update verificationCodes'],
  },
  chooseStudentRole: {
    setUp: async () => ({ callerId: (await createUser(context, { role: null })).id, input: {} }),
    effects: ['create studentProfiles', 'update users'],
  },
  changePhoneNumber: {
    setUp: async () => setUpStudentCall(await createCodeInput()),
    effects: ['update users', 'update verificationCodes'],
    repeatRefusal: 'code_expired',
  },
  recordActivity: { setUp: () => setUpStudentCall({}), effects: ['update users'] },
  blockCounterpart: {
    async setUp() {
      const { student, company } = await createChat(context);
      return { callerId: student.id, input: { counterpartId: company.id } };
    },
    effects: ['create blocks', 'create studentRelations', 'update threads'],
  },
  unblockCounterpart: {
    async setUp() {
      const chat = await createChat(context, { isOpen: false, closureReason: 'blocked' });
      await createPairBlock(context, chat, 'student');
      return { callerId: chat.student.id, input: { counterpartId: chat.company.id } };
    },
    effects: ['delete blocks', 'update studentRelations', 'update threads'],
  },
  reportCounterpart: {
    setUp: async () =>
      setUpStudentCall({
        counterpartId: (await createStaff()).companyId,
        reason: 'spam',
        comment: 'The same text every day.',
        source: 'company',
        requestId: generateId('request'),
      }),
    effects: ['create abuseReports'],
  },
  exportAccountData: { setUp: () => setUpStudentCall({}), effects: [] },
  previewAccountDeletion: { setUp: () => setUpStudentCall({}), effects: [] },
  deleteAccount: {
    setUp: () => setUpStudentCall({ closesCompany: false }),
    effects: ['create deletionJobs', 'update users'],
  },
  joinCompany: {
    setUp: async () => ({
      callerId: (await createUser(context, { role: null })).id,
      input: { inviteCode: (await createInviteFixture()).inviteCode, displayName: 'Mio Tani', title: 'HR' },
    }),
    effects: ['create recruiters', 'delete invites', 'update users'],
  },
  createInvite: {
    setUp: async () => ({ callerId: (await createStaff()).adminId, input: { requestId: 'request' } }),
    effects: ['create invites'],
  },
  revokeInvite: {
    async setUp() {
      const { adminId, inviteCode } = await createInviteFixture();
      return { callerId: adminId, input: { inviteCode } };
    },
    effects: ['delete invites'],
  },
  setRecruiterAdmin: {
    async setUp() {
      const { adminId, colleagueId } = await createStaff();
      return { callerId: adminId, input: { userId: colleagueId, isAdmin: true } };
    },
    effects: ['update recruiters', 'update users'],
  },
  removeRecruiter: {
    async setUp() {
      const { adminId, colleagueId } = await createStaff();
      return { callerId: adminId, input: { userId: colleagueId } };
    },
    effects: ['update recruiters', 'update users'],
  },
  registerDevice: {
    setUp: () => setUpStudentCall({ token: generateId('token'), platform: 'ios' }),
    effects: ['create deviceTokens'],
  },
  unregisterDevice: {
    async setUp() {
      const { callerId, input } = await setUpStudentCall({ token: generateId('token') });
      await runCallable('registerDevice', callerId, { ...input, platform: 'ios' });
      return { callerId, input };
    },
    effects: ['delete deviceTokens'],
  },
} satisfies { [Name in CallableName]?: Scenario<Name> };
