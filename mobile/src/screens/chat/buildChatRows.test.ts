import type { LoadedMessage } from '../../data/chat/messagePage';
import type { OutboxEntry } from '../../stores/outboxStore';
import { buildChatRows, type ChatRowSources } from './buildChatRows';

const NOON = new Date('2027-01-11T12:00').getTime();
const TEN_MINUTES_MS = 600_000;
const PAIR = {
  companyId: 'company',
  companyName: 'Aoba Robotics',
  companyLogoKey: null,
  studentId: 'student',
  studentName: 'Hana Sato',
  studentPhotoKey: null,
};

function buildMessage(id: string, overrides: Partial<LoadedMessage> = {}): LoadedMessage {
  return {
    id,
    senderId: 'student',
    senderRole: 'student',
    body: id,
    imageKey: null,
    sentAt: NOON,
    isDeleted: false,
    meetingEvent: null,
    isPending: false,
    ...overrides,
  };
}

function buildEntry(id: string, overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  return {
    id,
    threadId: 'thread',
    body: id,
    imageFile: null,
    imageKey: null,
    createdAt: NOON,
    status: 'sending',
    ...overrides,
  };
}

function buildRows(overrides: Partial<ChatRowSources>) {
  return buildChatRows({
    thread: {
      ...PAIR,
      origin: { kind: 'offer', senderId: 'recruiter', text: 'Shall we talk?' },
      createdAt: NOON,
    },
    viewer: { id: 'student', role: 'student' },
    messages: [],
    hasOlder: true,
    outboxEntries: [],
    counterpartReadAt: 0,
    ...overrides,
  });
}

describe('buildChatRows', () => {
  it('opens a thread with the offer that started it', () => {
    expect(buildRows({ hasOlder: false })).toMatchObject([
      { type: 'origin', pair: PAIR },
      { message: { body: 'Shall we talk?', senderId: 'recruiter', senderRole: 'recruiter' } },
    ]);
  });

  it("does not show an interview's posting title as a message", () => {
    const thread = {
      ...PAIR,
      origin: { kind: 'interview', senderId: 'recruiter', text: 'Engineer' },
      createdAt: NOON,
    } as const;

    expect(buildRows({ thread, hasOlder: false })).toMatchObject([{ type: 'origin' }]);
  });

  it('separates messages at 23:59 and 00:01', () => {
    const messages = [
      buildMessage('late', { sentAt: new Date('2027-01-11T23:59').getTime() }),
      buildMessage('early', { sentAt: new Date('2027-01-12T00:01').getTime() }),
    ];

    expect(buildRows({ messages }).map(({ type }) => type)).toEqual(['message', 'day', 'message']);
  });

  it("puts an unsent message last when the device's clock is 10 minutes behind", () => {
    const rows = buildRows({
      messages: [buildMessage('received')],
      outboxEntries: [buildEntry('unsent', { createdAt: NOON - TEN_MINUTES_MS })],
    });

    expect(rows.map(({ key }) => key)).toEqual(['received', 'unsent']);
  });

  it('shows a message once while both the outbox and the SDK hold it', () => {
    const rows = buildRows({
      messages: [buildMessage('one', { isPending: true })],
      outboxEntries: [buildEntry('one')],
    });

    expect(rows).toMatchObject([{ message: { delivery: 'sending' } }]);
  });

  it('marks own messages up to counterpartReadAt as read', () => {
    const messages = [buildMessage('first'), buildMessage('second', { sentAt: NOON + 1 })];

    expect(buildRows({ messages, counterpartReadAt: NOON })).toMatchObject([
      { message: { delivery: 'read' } },
      { message: { delivery: 'sent' } },
    ]);
  });

  it('does not mark a pending message as read by its estimated sentAt', () => {
    const messages = [buildMessage('pending', { isPending: true, sentAt: NOON - TEN_MINUTES_MS })];

    expect(buildRows({ messages, counterpartReadAt: NOON })).toMatchObject([
      { message: { delivery: 'sending' } },
    ]);
  });

  it('groups consecutive messages by sender', () => {
    const messages = ['ken', 'ken', 'nao'].map((senderId, index) =>
      buildMessage(`${index}`, { senderId, senderRole: 'recruiter' }),
    );

    expect(buildRows({ messages })).toMatchObject([
      { isGroupStart: true, isGroupEnd: false },
      { isGroupStart: false, isGroupEnd: true },
      { isGroupStart: true, isGroupEnd: true },
    ]);
  });

  it.each([
    ['proposed', 'message'],
    ['cancelled', 'meetingNotice'],
  ] as const)('gives a %s meeting a row of type %s', (status, expectedType) => {
    const meetingEvent = { meetingId: 'meeting', status, proposedTimeCount: 1, startsAt: null };

    expect(buildRows({ messages: [buildMessage('one', { meetingEvent })] })).toMatchObject([
      { type: expectedType },
    ]);
  });
});
