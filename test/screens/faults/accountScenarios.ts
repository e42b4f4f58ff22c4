import { fireEvent, screen } from '@testing-library/react-native';
import { qr } from '../../../mobile/src/i18n/en/qr';
import { confirmAction, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createRecruiter } from '../../support/creators';
import { createParties } from '../../support/interests';
import {
  createConfirmedSubmit,
  openAs,
  queryDocuments,
  TYPED_TEXT,
  type WriteScenario,
} from './scenarioSteps';

async function openSafetyMenu() {
  const { student, company } = await createParties(backendContext);
  await openAs(student, `companies/${company.id}`);
  await pressButton('Report or block');
  return student.id;
}

async function pressSwitch(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('switch', { name, checked: true, disabled: false }));
}

export const ACCOUNT_SCENARIOS: Record<string, WriteScenario> = {
  'a block': {
    channel: 'blockCounterpart',
    openScreen: async () => queryDocuments('blocks', { studentId: await openSafetyMenu() }),
    submit: createConfirmedSubmit('Block this company', 'Block this company?', 'Block'),
    successText: 'You blocked this company.',
  },
  'a report': {
    channel: 'reportCounterpart',
    async openScreen() {
      const reporterId = await openSafetyMenu();
      await pressButton('Report this company');
      fireEvent.press(await screen.findByRole('radio', { name: 'Spam, sales or a scam' }));
      return queryDocuments('abuseReports', { reporterId, comment: TYPED_TEXT });
    },
    fieldLabel: 'Details',
    submit: () => pressButton('Send report'),
    successText: 'Thanks for telling us',
  },
  'a notification setting': {
    channel: 'transaction',
    async openScreen() {
      const { student } = await createParties(backendContext);
      await openAs(student, 'notification-settings');
      return queryDocuments('userSettings', { __name__: student.id, mutedKinds: ['message'] });
    },
    submit: () => pressSwitch('Messages'),
    successText: 'Messages',
  },
  'a hidden profile': {
    channel: 'transaction',
    async openScreen() {
      const { student } = await createParties(backendContext);
      await openAs(student, 'my-page');
      return queryDocuments('studentProfiles', { __name__: student.id, visible: false });
    },
    async submit() {
      await pressSwitch(qr.visibility.title);
      await confirmAction(qr.visibility.hideTitle, qr.visibility.hide);
    },
    successText: qr.visibility.hidden,
  },
  "a recruiter's profile": {
    channel: 'transaction',
    async openScreen() {
      const { recruiter } = await createParties(backendContext);
      await openAs(recruiter, 'staff/me');
      return queryDocuments('recruiters', { __name__: recruiter.id, title: TYPED_TEXT });
    },
    fieldLabel: 'Role',
    submit: () => pressButton('Save'),
    successText: 'Your profile was saved',
  },
  "an admin's own demotion": {
    channel: 'setRecruiterAdmin',
    async openScreen() {
      const { company } = await createParties(backendContext);
      await createRecruiter(backendContext, { companyId: company.id, isAdmin: true });
      const admin = await createRecruiter(backendContext, {
        companyId: company.id,
        isAdmin: true,
        displayName: 'Mio Tani',
      });
      await openAs(admin, 'staff');
      await pressButton('Manage Mio Tani');
      return queryDocuments('users', { __name__: admin.id, isAdmin: false });
    },
    submit: createConfirmedSubmit('Remove admin rights', "Remove Mio Tani's admin rights?"),
    successText: "Mio Tani's role was changed",
  },
};
