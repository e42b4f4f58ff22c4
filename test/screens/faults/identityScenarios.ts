import { fireEvent, screen } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { issueInvite } from '../../../functions/src/staff/issueInvite';
import { fillField, pressButton, submitPhoneNumber } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { generatePhoneNumber } from '../../support/builders';
import { createCompany, createStudent, createUser } from '../../support/creators';
import { renderApp } from '../../support/renderApp';
import { readVerificationCode } from '../../support/testBackend';
import {
  createConfirmedSubmit,
  openAs,
  queryDocuments,
  TYPED_TEXT,
  type WriteScenario,
} from './scenarioSteps';

async function openRoleStep() {
  const { id: userId } = await createUser(backendContext, { role: null });
  await renderApp({ userId });
  return userId;
}

function createPhoneChangeScenario(): WriteScenario {
  const phone = generatePhoneNumber();
  return {
    channel: 'changePhoneNumber',
    async openScreen() {
      const student = await createStudent(backendContext);
      await openAs(student, 'account');
      await pressButton(/Change phone number/);
      await submitPhoneNumber(phone);
      return queryDocuments('users', { __name__: student.id, phone });
    },
    submit: async () => fillField('6-digit code', (await readVerificationCode(phone))!),
    successText: 'Your number has been changed',
  };
}

export const IDENTITY_SCENARIOS: Record<string, WriteScenario> = {
  'a role choice': {
    channel: 'chooseStudentRole',
    openScreen: async () => queryDocuments('studentProfiles', { __name__: await openRoleStep() }),
    submit: () => pressButton('Next'),
    changesSession: true,
    successText: 'A little about you',
  },
  'a profile setup': {
    channel: 'transaction',
    async openScreen() {
      const student = await createStudent(backendContext, { isSetupComplete: false });
      await renderApp({ userId: student.id });
      await fillField('Full name', 'Hana Sato');
      await pressButton(/^Graduation year/);
      fireEvent.press(await screen.findByRole('radio', { name: `Class of ${new Date().getFullYear() + 1}` }));
      return queryDocuments('studentProfiles', { __name__: student.id, school: TYPED_TEXT });
    },
    fieldLabel: 'School',
    submit: () => pressButton('Get started'),
    changesSession: true,
    successText: 'My page',
  },
  'a company membership': {
    channel: 'joinCompany',
    async openScreen() {
      const { id: companyId } = await createCompany(backendContext);
      const invite = { companyId, isAdmin: false, entropy: randomBytes(12) };
      const inviteCode = await issueInvite(backendContext, invite);
      await openRoleStep();
      fireEvent.press(await screen.findByRole('radio', { name: /I'm a recruiter/ }));
      await pressButton('Next');
      await fillField('Invite code', inviteCode);
      return queryDocuments('recruiters', { companyId, displayName: TYPED_TEXT });
    },
    fieldLabel: 'Your name',
    submit: () => pressButton('Join'),
    changesSession: true,
    successText: 'Students',
  },
  'a new phone number': createPhoneChangeScenario(),
  'an account deletion': {
    channel: 'deleteAccount',
    async openScreen() {
      const student = await createStudent(backendContext);
      await openAs(student, 'account/delete');
      return queryDocuments('users', { __name__: student.id, deletedAt: null });
    },
    submit: createConfirmedSubmit('Delete my account', 'Delete your account?', 'Delete for good'),
    removesMatch: true,
    changesSession: true,
    successText: 'Try it',
  },
};
