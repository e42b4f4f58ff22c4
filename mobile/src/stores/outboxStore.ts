import { MEDIA_KINDS } from '@engawa/core';
import { z } from 'zod';
import { createAccountStore } from './createPersistedStore';
import { createLenientArraySchema } from './lenientSchemas';

const imageFileSchema = z.object({
  uri: z.string(),
  kind: z.enum(MEDIA_KINDS),
  contentType: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
});

const outboxEntrySchema = z.object({
  /** The message's document ID, so that a retry cannot create a second message. */
  id: z.string(),
  threadId: z.string(),
  body: z.string(),
  imageFile: imageFileSchema.nullable(),
  /** Set once `imageFile` is uploaded. */
  imageKey: z.string().nullable(),
  createdAt: z.number(),
  // The SDK forgets its pending writes when the app closes, so a restored entry has failed.
  status: z.enum(['sending', 'failed']).overwrite(() => 'failed' as const),
});
export type OutboxEntry = z.output<typeof outboxEntrySchema>;

/** The messages that the server has not acknowledged, oldest first. */
export const useOutboxStore = createAccountStore({
  name: 'outbox',
  schema: z.object({ entries: createLenientArraySchema(outboxEntrySchema) }),
  initialState: { entries: [] },
});

export function findOutboxEntry(messageId: string): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find(({ id }) => id === messageId);
}

export function addOutboxEntry(entry: OutboxEntry): void {
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

export function updateOutboxEntry(messageId: string, changes: Partial<OutboxEntry>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === messageId ? { ...entry, ...changes } : entry)),
  }));
}

export function removeOutboxEntry(messageId: string): void {
  useOutboxStore.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== messageId) }));
}
