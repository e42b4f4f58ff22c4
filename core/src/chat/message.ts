import { z } from 'zod';
import { ROLES } from '../auth';
import { createTextSchema, idSchema, instantSchema, storageKeySchema } from '../schemas';
import { meetingEventSchema } from './meetingEvent';

export const MAX_MESSAGE_LENGTH = 4_000;

/** `threads/{threadId}/messages/{messageId}` */
export const messageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  senderRole: z.enum(ROLES),
  body: createTextSchema(MAX_MESSAGE_LENGTH),
  imageKey: storageKeySchema.nullable(),
  sentAt: instantSchema,
  /** Set by the server, which also empties the message, when the sender deletes their account. */
  isDeleted: z.boolean().default(false),
  /** Set on a message that the server writes for the user who changed a meeting. Its `body` is empty. */
  meetingEvent: meetingEventSchema.nullable().default(null),
});
export type Message = z.output<typeof messageSchema>;

/** `threads/{threadId}/readStates/{userId}`: the user has read every message sent up to `readAt`. */
export const readStateSchema = z.object({ id: idSchema, readAt: instantSchema });
export type ReadState = z.output<typeof readStateSchema>;
