import type { Message } from './message';
import type { MessageSummary } from './thread';

/** More than one line of the Talk list can show. */
const MAX_PREVIEW_CODE_POINTS = 100;

function getMessageKind(message: Message): MessageSummary['kind'] {
  if (message.isDeleted) return 'deleted';
  if (message.meetingEvent) return 'meeting';
  return message.imageKey === null ? 'text' : 'image';
}

/** The start of `text` on one line. */
export function buildPreviewText(text: string): string {
  return [...text.trim().replace(/\s*\n\s*/g, ' ')].slice(0, MAX_PREVIEW_CODE_POINTS).join('');
}

export function summarizeMessage(message: Message): MessageSummary {
  return {
    senderId: message.senderId,
    senderRole: message.senderRole,
    kind: getMessageKind(message),
    preview: buildPreviewText(message.body),
    meetingEvent: message.meetingEvent,
  };
}
