import { fireEvent, screen } from '@testing-library/react-native';
import { createApplicationFixture } from '../../support/applications';
import { pickStatus } from '../../support/applicationSteps';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, createMeeting } from '../../support/chat';
import { createPosting } from '../../support/creators';
import { createEvent } from '../../support/events';
import { createParties } from '../../support/interests';
import { createConfirmedSubmit, openAs, queryDocuments, type WriteScenario } from './scenarioSteps';

const MEETING_TIME = new Date('2099-01-13T10:00').getTime();
const MEETING_LINK = 'https://meet.example/typed';

/** Returns the path of the chat's messages. */
async function openMeeting(overrides: Parameters<typeof createMeeting>[2]) {
  const chat = await createChat(backendContext);
  await createMeeting(backendContext, chat, overrides);
  await openAs(chat.student, `threads/${chat.thread.id}`);
  return `threads/${chat.thread.id}/messages`;
}

export const STATUS_SCENARIOS: Record<string, WriteScenario> = {
  'a meeting proposal': {
    channel: 'proposeMeeting',
    async openScreen() {
      const { recruiter, thread } = await createChat(backendContext);
      await openAs(recruiter, `threads/${thread.id}`);
      await pressButton('Suggest times');
      await fillField('Meeting link', MEETING_LINK);
      return queryDocuments('meetings', { recruiterId: recruiter.id, location: MEETING_LINK });
    },
    submit: () => pressButton('Send times'),
    successText: 'Waiting for their pick',
  },
  'a confirmed meeting': {
    channel: 'confirmMeeting',
    async openScreen() {
      const messagesPath = await openMeeting({ proposedTimes: [MEETING_TIME] });
      fireEvent.press(await screen.findByRole('radio', { name: /10:00/ }));
      return queryDocuments(messagesPath, { 'meetingEvent.status': 'confirmed' });
    },
    submit: () => pressButton('Confirm'),
    successText: 'Confirmed Tue 13 Jan, 10:00',
  },
  'a cancelled meeting': {
    channel: 'cancelMeeting',
    async openScreen() {
      const messagesPath = await openMeeting({ proposedTimes: [MEETING_TIME], startsAt: MEETING_TIME });
      return queryDocuments(messagesPath, { 'meetingEvent.status': 'cancelled' });
    },
    submit: createConfirmedSubmit('Cancel meeting', 'Cancel this meeting?'),
    successText: 'Cancelled by the student',
  },
  "an application's status": {
    channel: 'setApplicationStatus',
    async openScreen() {
      const { recruiter, application } = await createApplicationFixture(backendContext, {
        status: 'interview',
      });
      await openAs(recruiter, `applicants/${application.id}`);
      return queryDocuments('applications', { __name__: application.id, status: 'offer' });
    },
    async submit() {
      await pickStatus('Hana Sato', 'offer');
      await confirmAction('Make Hana Sato a job offer?', 'Make job offer');
    },
    successText: 'Hana Sato: Job offer',
  },
  'an answer to a job offer': {
    channel: 'transaction',
    async openScreen() {
      const { student, application } = await createApplicationFixture(backendContext, { status: 'offer' });
      await openAs(student, `applications/${application.id}`);
      return queryDocuments('applications', { __name__: application.id, offerResponse: 'accepted' });
    },
    submit: createConfirmedSubmit('Accept', 'Accept this job offer?'),
    successText: 'Job offer accepted',
  },
  'a cancelled event': {
    channel: 'cancelEvent',
    async openScreen() {
      const { recruiter, company } = await createParties(backendContext);
      const event = await createEvent(backendContext, { companyId: company.id });
      await openAs(recruiter, `events/${event.id}`);
      return queryDocuments('events', { __name__: event.id, isCancelled: true });
    },
    submit: createConfirmedSubmit('Cancel event', 'Cancel this event?', 'Cancel the event'),
    successText: 'Event cancelled',
  },
  'a closed posting': {
    channel: 'transaction',
    async openScreen() {
      const { recruiter, company } = await createParties(backendContext);
      const posting = await createPosting(backendContext, { companyId: company.id });
      await openAs(recruiter, 'company/postings');
      await pressButton(`Actions for ${posting.title}`);
      return queryDocuments('postings', { __name__: posting.id, status: 'closed' });
    },
    submit: createConfirmedSubmit('Close posting', 'Close this posting?'),
    successText: 'Posting closed',
  },
};
