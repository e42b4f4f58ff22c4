import { randomBytes } from 'node:crypto';
import { issueInvite } from '../../../functions/src/staff/issueInvite';
import { qr } from '../../../mobile/src/i18n/en/qr';
import { confirmAction, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createPosting, createRecruiter, createStudent } from '../../support/creators';
import { createEntrySheet } from '../../support/entrySheets';
import { createEvent, createReservation } from '../../support/events';
import { createPairBlock, createParties } from '../../support/interests';
import { showQrCode } from '../../support/qrSteps';
import { openResumeTab } from '../../support/resumeScreens';
import { createConfirmedSubmit, openAs, queryDocuments, type WriteScenario } from './scenarioSteps';

export const REMOVAL_SCENARIOS: Record<string, WriteScenario> = {
  'a cancelled reservation': {
    channel: 'cancelEventReservation',
    async openScreen() {
      const { student, company } = await createParties(backendContext);
      const event = await createEvent(backendContext, { companyId: company.id, reservationCount: 4 });
      await createReservation(backendContext, event, student);
      await openAs(student, `events/${event.id}`);
      return queryDocuments('events', { __name__: event.id, reservationCount: 4 });
    },
    submit: createConfirmedSubmit('Cancel reservation', 'Give up your seat?', 'Give up my seat'),
    successText: 'Reservation cancelled',
  },
  "a posting's deletion": {
    channel: 'deletePosting',
    async openScreen() {
      const { recruiter, company } = await createParties(backendContext);
      const posting = await createPosting(backendContext, { companyId: company.id, status: 'draft' });
      await openAs(recruiter, 'company/postings?status=draft');
      await pressButton(`Actions for ${posting.title}`);
      return queryDocuments('postings', { __name__: posting.id });
    },
    submit: createConfirmedSubmit('Delete', 'Delete this posting?'),
    removesMatch: true,
    successText: 'Posting deleted',
  },
  "an entry sheet's deletion": {
    channel: 'transaction',
    async openScreen() {
      const student = await createStudent(backendContext);
      await createEntrySheet(backendContext, student.id, { title: 'Spring sheet' });
      await openAs(student, 'entry-sheets');
      await pressButton('Options for Spring sheet');
      return queryDocuments(`studentProfiles/${student.id}/entrySheets`);
    },
    submit: createConfirmedSubmit('Delete', 'Delete “Spring sheet”?'),
    removesMatch: true,
    successText: 'Entry sheet deleted',
  },
  'an unblock': {
    channel: 'unblockCounterpart',
    async openScreen() {
      const parties = await createParties(backendContext);
      await createPairBlock(backendContext, parties, 'student');
      await openAs(parties.student, 'account');
      await pressButton('Blocked companies');
      return queryDocuments('blocks', { studentId: parties.student.id });
    },
    submit: createConfirmedSubmit('Unblock', 'Unblock this company?'),
    removesMatch: true,
    successText: 'Unblocked',
  },
  'a revoked invite code': {
    channel: 'revokeInvite',
    async openScreen() {
      const { id: companyId } = (await createParties(backendContext)).company;
      await issueInvite(backendContext, { companyId, isAdmin: false, entropy: randomBytes(12) });
      await openAs(await createRecruiter(backendContext, { companyId, isAdmin: true }), 'staff');
      return queryDocuments('invites', { companyId });
    },
    async submit() {
      await pressButton(/^Revoke /);
      await confirmAction('Revoke this code?', 'Revoke');
    },
    removesMatch: true,
    successText: 'The code was revoked',
  },
  'a regenerated QR code': {
    channel: 'regenerateQrToken',
    async openScreen() {
      const { id, qrToken } = await openResumeTab();
      await showQrCode();
      return queryDocuments('studentProfiles', { __name__: id, qrToken });
    },
    async submit() {
      await pressButton(/^Regenerate code/);
      await confirmAction(qr.regenerate.title, qr.regenerate.confirm);
    },
    removesMatch: true,
    successText: qr.regenerate.done,
  },
};
