import { z } from 'zod';
import { ROLES } from '../auth';
import { createTextSchema, idSchema, instantSchema, storageKeySchema } from '../schemas';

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
});
export type Message = z.output<typeof messageSchema>;

/** `threads/{threadId}/readStates/{userId}`: the user has read every message sent up to `readAt`. */
export const readStateSchema = z.object({ id: idSchema, readAt: instantSchema });
export type ReadState = z.output<typeof readStateSchema>;
