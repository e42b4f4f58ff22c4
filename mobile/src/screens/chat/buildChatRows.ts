import { type MeetingEvent, type Message, type Pair, pairSchema, type Role, type Thread } from '@engawa/core';
import { startOfDay } from 'date-fns/startOfDay';
import { pick } from 'es-toolkit';
import type { LoadedMessage } from '../../data/chat/messagePage';
import type { OutboxEntry } from '../../stores/outboxStore';

export interface DisplayedMessage extends Message {
  /** `read` is only for the viewer's side. */
  delivery: 'sending' | 'failed' | 'sent' | 'read';
  /** The image on the device, until it is uploaded. */
  localImageUri?: string;
  /** Set on the offer or Want to talk that started the thread. */
  originKind?: 'offer' | 'want_to_talk';
}

export interface MessageRow {
  type: 'message';
  key: string;
  message: DisplayedMessage;
  /** A group is one sender's consecutive messages. */
  isGroupStart: boolean;
  isGroupEnd: boolean;
}

export type ChatRow =
  | { type: 'origin'; key: string; origin: Thread['origin']; createdAt: number; pair: Pair }
  | { type: 'day'; key: string; day: number }
  | { type: 'meetingNotice'; key: string; event: MeetingEvent }
  | MessageRow;

export interface ChatRowSources {
  thread: Pair & Pick<Thread, 'origin' | 'createdAt'>;
  viewer: { id: string; role: Role };
  messages: LoadedMessage[];
  hasOlder: boolean;
  outboxEntries: OutboxEntry[];
  counterpartReadAt: number;
}

const EMPTY_CONTENT = { body: '', imageKey: null, isDeleted: false, meetingEvent: null };

function buildMessageRow(message: DisplayedMessage): MessageRow {
  return { type: 'message', key: message.id, message, isGroupStart: true, isGroupEnd: true };
}

function buildOriginRows(thread: ChatRowSources['thread']): ChatRow[] {
  const { origin, createdAt } = thread;
  // Rows are compared by value, so this one leaves out the fields that change with each message.
  const pair = pick(thread, pairSchema.keyof().options);
  const captionRow: ChatRow = { type: 'origin', key: 'origin_caption', origin, createdAt, pair };
  if (origin.kind === 'interview' || origin.text === '') return [captionRow];
  const message: DisplayedMessage = {
    ...EMPTY_CONTENT,
    id: 'origin_message',
    senderId: origin.senderId,
    senderRole: origin.kind === 'offer' ? 'recruiter' : 'student',
    body: origin.text,
    sentAt: createdAt,
    delivery: 'sent',
    originKind: origin.kind,
  };
  return [captionRow, buildMessageRow(message)];
}

/** The server's messages in the server's order, then the outbox. */
function listDisplayedMessages({
  viewer,
  messages,
  outboxEntries,
  counterpartReadAt,
}: ChatRowSources): DisplayedMessage[] {
  const outboxIds = new Set(outboxEntries.map(({ id }) => id));
  const serverMessages = messages
    .filter(({ id }) => !outboxIds.has(id))
    .map(({ isPending, ...message }): DisplayedMessage => {
      if (isPending) return { ...message, delivery: 'sending' };
      const isRead = message.senderRole === viewer.role && message.sentAt <= counterpartReadAt;
      return { ...message, delivery: isRead ? 'read' : 'sent' };
    });
  const outboxMessages = outboxEntries.map(
    ({ id, body, imageFile, createdAt, status }): DisplayedMessage => ({
      ...EMPTY_CONTENT,
      id,
      senderId: viewer.id,
      senderRole: viewer.role,
      body,
      sentAt: createdAt,
      delivery: status,
      localImageUri: imageFile?.uri,
    }),
  );
  return [...serverMessages, ...outboxMessages];
}

function isSentBy(row: ChatRow | undefined, senderId: string): boolean {
  return row?.type === 'message' && row.message.senderId === senderId;
}

function markGroupEdges(row: ChatRow, index: number, rows: ChatRow[]): ChatRow {
  if (row.type !== 'message') return row;
  const { senderId } = row.message;
  return {
    ...row,
    isGroupStart: !isSentBy(rows[index - 1], senderId),
    isGroupEnd: !isSentBy(rows[index + 1], senderId),
  };
}

/** The rows of a chat, top to bottom. Days follow the device's time zone. */
export function buildChatRows(sources: ChatRowSources): ChatRow[] {
  const { thread, hasOlder } = sources;
  const messages = listDisplayedMessages(sources);
  const rows = hasOlder ? [] : buildOriginRows(thread);
  // While older messages remain, the first day gets no separator, because it may not start here.
  let currentDay = startOfDay(hasOlder ? (messages[0]?.sentAt ?? 0) : thread.createdAt).getTime();

  for (const message of messages) {
    const day = startOfDay(message.sentAt).getTime();
    if (day > currentDay) {
      rows.push({ type: 'day', key: `day_${day}`, day });
      currentDay = day;
    }
    const event = message.meetingEvent;
    const isNotice = event !== null && event.status !== 'proposed';
    rows.push(isNotice ? { type: 'meetingNotice', key: message.id, event } : buildMessageRow(message));
  }
  return rows.map(markGroupEdges);
}
