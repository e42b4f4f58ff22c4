import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { issueInvite } from '../../../functions/src/staff/issueInvite';
import { createApplication, createHiringFixture } from '../../support/applications';
import { backendContext } from '../../support/backendContext';
import { generateId } from '../../support/builders';
import { createMeeting } from '../../support/chat';
import { createCompany, createInterest, createRecruiter, createThread } from '../../support/creators';
import { createEntrySheet } from '../../support/entrySheets';
import { createEvent, createReservation } from '../../support/events';
import { createOffer, createPairBlock } from '../../support/interests';
import { renderApp } from '../../support/renderApp';
import { createListedCompany, generateKeyword } from '../../support/search';

const { firestore } = backendContext;
const MEETING_TIME = Date.UTC(2099, 0, 13);

/** Stores a copy that the list's query also matches, with `field` mistyped. */
async function createMalformedCopy(path: string, field: string) {
  const reference = firestore.doc(path);
  const fields = { ...(await reference.get()).data(), [field]: { unexpected: true } };
  const copyReference = reference.parent.doc(generateId('malformed'));
  await copyReference.set(fields);
  return copyReference;
}

/** A student and an admin, each of whose lists holds one valid and one malformed document. */
async function createLists() {
  const parties = await createHiringFixture(backendContext, { posting: { title: 'Data sprint' } });
  const { company, student, posting } = parties;
  const companyId = company.id;
  const [admin, thread, application, offer, wantToTalk, entrySheet, event, inviteCode] = await Promise.all([
    createRecruiter(backendContext, { companyId, isAdmin: true, displayName: 'Mio Tani' }),
    createThread(backendContext, parties),
    createApplication(backendContext, parties),
    createOffer(backendContext, parties),
    createInterest(backendContext, parties),
    createEntrySheet(backendContext, student.id),
    createEvent(backendContext, { companyId }),
    issueInvite(backendContext, { companyId, isAdmin: false, entropy: randomBytes(32) }),
  ]);
  const blockedCompany = await createCompany(backendContext, { name: 'Blocked Trading' });
  const listedName = generateKeyword();
  const [meeting, listing] = await Promise.all([
    createMeeting(backendContext, { ...parties, thread }, { proposedTimes: [], startsAt: MEETING_TIME }),
    createListedCompany(backendContext, { name: listedName }),
    createReservation(backendContext, event, student),
    createPairBlock(backendContext, { company: blockedCompany, student }, 'student'),
  ]);
  const malformedFields = {
    [`applications/${application.id}`]: 'postingTitle',
    [`blocks/${blockedCompany.id}_${student.id}_student`]: 'companyName',
    [`companySearchIndex/${listing.company.id}`]: 'name',
    [`eventReservations/${event.id}_${student.id}`]: 'studentName',
    [`events/${event.id}`]: 'title',
    [`interests/${offer.id}`]: 'message',
    [`interests/${wantToTalk.id}`]: 'message',
    [`invites/${inviteCode}`]: 'expiresAt',
    [`meetings/${meeting.id}`]: 'location',
    [`postings/${posting.id}`]: 'title',
    [`recruiters/${admin.id}`]: 'displayName',
    [`studentProfiles/${student.id}/entrySheets/${entrySheet.id}`]: 'questions',
    [`threads/${thread.id}`]: 'lastMessage',
  };
  const malformedReferences = await Promise.all(
    Object.entries(malformedFields).map(([path, field]) => createMalformedCopy(path, field)),
  );
  return {
    userIds: { student: student.id, recruiter: admin.id },
    companyId,
    eventId: event.id,
    listedName,
    malformedReferences,
  };
}

async function pressTab(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

let lists: Awaited<ReturnType<typeof createLists>>;
let warnSpy: jest.SpyInstance;

beforeAll(async () => {
  lists = await createLists();
});

// Other test files list the same companies and events.
afterAll(() => Promise.all(lists.malformedReferences.map((reference) => reference.delete())));

beforeEach(() => {
  warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  warnSpy.mockClear();
});

interface ListCase {
  role: 'student' | 'recruiter';
  /** `:companyId` and `:eventId` are filled in. */
  path: string;
  collectionId: string;
  expectedText: string | RegExp;
  openList?: () => Promise<void>;
}

// The lists of messages, students and bookmarks have such a test in their own domains.
it.each<ListCase>([
  {
    role: 'student',
    path: 'search',
    collectionId: 'companySearchIndex',
    expectedText: /^k\w+$/,
    openList: async () =>
      fireEvent.changeText(await screen.findByPlaceholderText('Company, job or keyword'), lists.listedName),
  },
  { role: 'student', path: 'talk', collectionId: 'threads', expectedText: 'Aoba Robotics' },
  { role: 'student', path: 'offers', collectionId: 'interests', expectedText: 'Shall we talk?' },
  { role: 'student', path: 'applications', collectionId: 'applications', expectedText: /Data sprint/ },
  { role: 'student', path: 'entry-sheets', collectionId: 'entrySheets', expectedText: 'Spring sheet' },
  { role: 'student', path: 'my-page', collectionId: 'meetings', expectedText: /Aoba Robotics/ },
  {
    role: 'student',
    path: 'events?companyId=:companyId',
    collectionId: 'events',
    expectedText: /^Open office/,
  },
  {
    role: 'student',
    path: 'account/blocks',
    collectionId: 'blocks',
    expectedText: 'Blocked Trading',
  },
  {
    role: 'recruiter',
    path: 'students',
    collectionId: 'interests',
    expectedText: 'I would like to talk.',
    openList: () => pressTab(/^Want to talk/),
  },
  { role: 'recruiter', path: 'applicants', collectionId: 'applications', expectedText: 'Hana Sato' },
  { role: 'recruiter', path: 'company/postings', collectionId: 'postings', expectedText: 'Data sprint' },
  {
    role: 'recruiter',
    path: 'events/:eventId',
    collectionId: 'eventReservations',
    expectedText: 'Hana Sato',
  },
  { role: 'recruiter', path: 'staff', collectionId: 'recruiters', expectedText: 'Ken Mori' },
  { role: 'recruiter', path: 'staff', collectionId: 'invites', expectedText: /^\w{4}-\w{4}-\w{4}$/ },
])(
  "skips a malformed document in $collectionId and shows the rest of the $role's list",
  async ({ role, path, collectionId, expectedText, openList }) => {
    const url = `engawa://${path.replace(':companyId', lists.companyId).replace(':eventId', lists.eventId)}`;

    await renderApp({ userId: lists.userIds[role], url });
    await openList?.();

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    await waitFor(() =>
      expect(warnSpy).toHaveBeenCalledWith(expect.stringContaining(`${collectionId}/malformed-`)),
    );
  },
);
