import { type CallableName, EMPTY_STUDENT_FILTERS } from '@engawa/core';
import { createApplicationFixture, createHiringFixture } from '../../support/applications';
import { generateId } from '../../support/builders';
import { createChat } from '../../support/chat';
import { createEvent, createReservation } from '../../support/events';
import { createOffer, createParties } from '../../support/interests';
import { generateStorageKey } from '../../support/media';
import { ACCOUNT_SCENARIOS, setUpStudentCall } from './accountScenarios';
import { context, createProposal, createStaff, MEETING_TIME, type Scenario } from './scenarioFixtures';

async function createEventFixture() {
  const parties = await createParties(context);
  return { ...parties, event: await createEvent(context, { companyId: parties.company.id }) };
}

async function createStoredFile() {
  const { callerId } = await setUpStudentCall({});
  const storageKey = generateStorageKey('students', callerId);
  context.storedObjects.set(storageKey, Date.now());
  return { callerId, storageKey };
}

async function setUpMeetingCall() {
  const { studentId, meetingId } = await createProposal();
  return { callerId: studentId, input: { meetingId } };
}

/** One successful call of each callable. The tests fail for a callable that has no entry. */
export const CALLABLE_SCENARIOS: { [Name in CallableName]: Scenario<Name> } = {
  ...ACCOUNT_SCENARIOS,
  setApplicationStatus: {
    async setUp() {
      const { recruiter, application } = await createApplicationFixture(context);
      return {
        callerId: recruiter.id,
        input: { applicationId: application.id, expectedStatus: 'submitted', status: 'interview' },
      };
    },
    effects: ['create threads', 'send push', 'update applications'],
  },
  reserveEvent: {
    async setUp() {
      const { student, event } = await createEventFixture();
      return { callerId: student.id, input: { eventId: event.id } };
    },
    effects: ['create eventReservations', 'create studentRelations', 'update events'],
  },
  cancelEventReservation: {
    async setUp() {
      const { student, event } = await createEventFixture();
      await createReservation(context, event, student);
      return { callerId: student.id, input: { eventId: event.id } };
    },
    effects: ['delete eventReservations', 'update events', 'update studentRelations'],
  },
  cancelEvent: {
    async setUp() {
      const { recruiter, event } = await createEventFixture();
      return { callerId: recruiter.id, input: { eventId: event.id } };
    },
    effects: ['update events'],
  },
  sendWantToTalk: {
    setUp: async () =>
      setUpStudentCall({ companyId: (await createParties(context)).company.id, message: 'Hi' }),
    effects: ['create interests', 'send push'],
    repeatRefusal: 'interest_duplicate',
  },
  sendOffer: {
    async setUp() {
      const { recruiter, student } = await createParties(context);
      return { callerId: recruiter.id, input: { studentId: student.id, message: 'Shall we talk?' } };
    },
    effects: ['create interests', 'create offerQuotas', 'send push'],
    repeatRefusal: 'interest_duplicate',
  },
  respondToInterest: {
    async setUp() {
      const offer = await createOffer(context, await createParties(context));
      return { callerId: offer.studentId, input: { interestId: offer.id, response: 'accepted' } };
    },
    effects: ['create threads', 'send push', 'send push', 'update interests'],
  },
  createUploadUrl: {
    async setUp() {
      const { callerId } = await setUpStudentCall({});
      const file = { kind: 'image', contentType: 'image/jpeg', sizeBytes: 1_000, durationSec: null } as const;
      return { callerId, input: { ...file, owner: { type: 'students', id: callerId }, isGalleryItem: true } };
    },
    effects: [],
  },
  createDownloadUrls: {
    async setUp() {
      const { callerId, storageKey } = await createStoredFile();
      return { callerId, input: { storageKeys: [storageKey] } };
    },
    effects: [],
  },
  deleteMedia: {
    async setUp() {
      const { callerId, storageKey } = await createStoredFile();
      return { callerId, input: { storageKey } };
    },
    effects: ['delete object'],
  },
  proposeMeeting: {
    async setUp() {
      const { recruiter, student } = await createChat(context);
      return {
        callerId: recruiter.id,
        input: {
          meetingId: generateId('meeting'),
          studentId: student.id,
          kind: 'casual',
          durationMinutes: 30,
          isOnline: false,
          location: 'Room 2',
          proposedTimes: [MEETING_TIME],
        },
      };
    },
    effects: ['create meetings', 'create messages'],
  },
  confirmMeeting: {
    async setUp() {
      const { studentId, meetingId } = await createProposal();
      return { callerId: studentId, input: { meetingId, startsAt: MEETING_TIME } };
    },
    effects: ['create messages', 'update meetings'],
  },
  declineMeeting: { setUp: setUpMeetingCall, effects: ['create messages', 'update meetings'] },
  cancelMeeting: { setUp: setUpMeetingCall, effects: ['create messages', 'update meetings'] },
  deletePosting: {
    async setUp() {
      const { recruiter, posting } = await createHiringFixture(context);
      return { callerId: recruiter.id, input: { postingId: posting.id } };
    },
    effects: ['delete postings'],
  },
  listBookmarks: { setUp: () => setUpStudentCall({ kind: 'company', cursor: ['company'] }), effects: [] },
  regenerateQrToken: { setUp: () => setUpStudentCall({}), effects: ['update studentProfiles'] },
  lookUpPostalCode: { setUp: () => setUpStudentCall({ postalCode: '1000001' }), effects: [] },
  searchStudents: {
    setUp: async () => ({
      callerId: (await createStaff()).adminId,
      input: {
        filters: { ...EMPTY_STUDENT_FILTERS, keyword: 'design', gradYear: 2028, prefectures: ['tokyo'] },
        cursor: { id: 'student', updatedAtMs: Date.now() },
      },
    }),
    effects: [],
  },
  getStudentProfile: {
    async setUp() {
      const { recruiter, student } = await createParties(context);
      return { callerId: recruiter.id, input: { studentId: student.id } };
    },
    effects: [],
  },
};
