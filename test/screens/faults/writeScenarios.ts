import { fireEvent, screen } from '@testing-library/react-native';
import { createApplicationFixture, createHiringFixture } from '../../support/applications';
import { fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, createMeeting } from '../../support/chat';
import { createRecruiter } from '../../support/creators';
import { createEvent } from '../../support/events';
import { createOffer, createParties } from '../../support/interests';
import { selectOption } from '../../support/searchSteps';
import {
  createConfirmedSubmit,
  openAs,
  queryDocuments,
  TYPED_TEXT,
  type WriteScenario,
} from './scenarioSteps';

async function openStaff() {
  const { company, recruiter } = await createParties(backendContext);
  const admin = { companyId: company.id, isAdmin: true, displayName: 'Mio Tani' };
  await openAs(await createRecruiter(backendContext, admin), 'staff');
  return recruiter;
}

export const WRITE_SCENARIOS: Record<string, WriteScenario> = {
  'a Want to talk': {
    channel: 'sendWantToTalk',
    async openScreen() {
      const { student, company } = await createParties(backendContext);
      await openAs(student, `companies/${company.id}/want-to-talk`);
      return queryDocuments('interests', { studentId: student.id, message: TYPED_TEXT });
    },
    fieldLabel: 'Message',
    submit: () => pressButton('Send'),
    retryLabel: 'Send',
    successText: /^Sent\./,
  },
  'an accepted offer': {
    channel: 'respondToInterest',
    async openScreen() {
      const parties = await createParties(backendContext);
      await createOffer(backendContext, parties);
      await openAs(parties.student, 'offers');
      return queryDocuments('threads', { studentId: parties.student.id });
    },
    submit: () => pressButton('Accept'),
    successText: /^Say hello/,
  },
  'a seat reservation': {
    channel: 'reserveEvent',
    async openScreen() {
      const { student, company } = await createParties(backendContext);
      const event = await createEvent(backendContext, { companyId: company.id });
      await openAs(student, `events/${event.id}`);
      return queryDocuments('events', { companyId: company.id, reservationCount: 1 });
    },
    submit: () => pressButton('Reserve a seat'),
    successText: 'Your seat is reserved',
  },
  'a declined meeting': {
    channel: 'declineMeeting',
    async openScreen() {
      const chat = await createChat(backendContext);
      await createMeeting(backendContext, chat, { proposedTimes: [Date.UTC(2099, 0, 13)] });
      await openAs(chat.student, `threads/${chat.thread.id}`);
      return queryDocuments(`threads/${chat.thread.id}/messages`, { 'meetingEvent.status': 'declined' });
    },
    submit: createConfirmedSubmit('None of these fit', 'None of these times fit?', 'Tell them'),
    successText: 'None of the times fit',
  },
  'an invite code': {
    channel: 'createInvite',
    openScreen: async () => queryDocuments('invites', { companyId: (await openStaff()).companyId }),
    submit: () => pressButton('Create an invite code'),
    successText: 'The code is ready to share',
  },
  "a colleague's removal": {
    channel: 'removeRecruiter',
    async openScreen() {
      const { phone } = await openStaff();
      await pressButton('Manage Ken Mori');
      return queryDocuments('users', { phone, removalReason: 'removed' });
    },
    submit: createConfirmedSubmit('Remove from company', 'Remove Ken Mori?'),
    successText: 'Ken Mori was removed',
  },
  'an application': {
    channel: 'transaction',
    async openScreen() {
      const { student, posting, company } = await createHiringFixture(backendContext);
      await openAs(student, `postings/${posting.id}`);
      await pressButton('Apply');
      await fillField(`Why ${company.name}?`, TYPED_TEXT);
      await pressButton('Review');
      return queryDocuments('applications', { studentId: student.id, 'resume.motivation': TYPED_TEXT });
    },
    submit: () => pressButton('Submit application'),
    retryLabel: 'Submit application',
    successText: 'View application',
  },
  'a withdrawal': {
    channel: 'transaction',
    async openScreen() {
      const { student, application } = await createApplicationFixture(backendContext);
      await openAs(student, `applications/${application.id}`);
      return queryDocuments('applications', { studentId: student.id, status: 'withdrawn' });
    },
    submit: createConfirmedSubmit('Withdraw', 'Withdraw this application?'),
    successText: 'Application withdrawn',
  },
  'a bookmark': {
    channel: 'transaction',
    async openScreen() {
      const { student, posting } = await createHiringFixture(backendContext);
      await openAs(student, `postings/${posting.id}`);
      return queryDocuments(`studentProfiles/${student.id}/bookmarks`);
    },
    submit: () => pressButton(/^Bookmark /),
    successText: 'Apply',
  },
  'a new entry sheet': {
    channel: 'transaction',
    async openScreen() {
      const { student } = await createParties(backendContext);
      await openAs(student, 'entry-sheets');
      await screen.findByText('No entry sheets yet');
      await pressButton('New entry sheet');
      fireEvent.press(await screen.findByRole('checkbox', { name: /Studies/ }));
      return queryDocuments(`studentProfiles/${student.id}/entrySheets`);
    },
    fieldLabel: 'Company',
    submit: () => pressButton('Start writing'),
    successText: /^Question 1 of/,
  },
  'a new posting': {
    channel: 'transaction',
    async openScreen() {
      const { recruiter, company } = await createParties(backendContext);
      await openAs(recruiter, 'company/postings');
      await screen.findByText('Nothing is published');
      await pressButton('New posting');
      await selectOption('Employment type', 'Short internship');
      await selectOption('Job type', 'Engineering');
      return queryDocuments('postings', { companyId: company.id });
    },
    fieldLabel: 'Title',
    submit: () => pressButton('Save as draft'),
    successText: 'Draft',
  },
  'a new event': {
    channel: 'transaction',
    async openScreen() {
      const { recruiter, company } = await createParties(backendContext);
      await openAs(recruiter, 'company/events');
      await pressButton('New event');
      await fillField('Address', 'Shibuya');
      return queryDocuments('events', { companyId: company.id });
    },
    fieldLabel: 'Title',
    submit: () => pressButton('Publish event'),
    successText: /^0 of \d+ seats taken/,
  },
};
