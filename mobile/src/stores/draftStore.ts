import { ERROR_REASONS } from '@engawa/core';
import { omit, omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { createAccountStore } from './createPersistedStore';
import { createLenientRecordSchema } from './lenientSchemas';

const fieldsSchema = z.record(z.string(), z.unknown());
export type DraftFields = z.output<typeof fieldsSchema>;

const draftSchema = z.object({
  /** The form as typed, valid or not. */
  values: fieldsSchema,
  /** What to store, or null while `values` is invalid. */
  fields: fieldsSchema.nullable(),
  /** Null for a draft that stays on the device. */
  target: z.object({ path: z.string(), revisionField: z.string() }).nullable(),
  /** The stored revision that the draft was made from, or was saved as. */
  baseRevision: z.int(),
  /** In place of a revision, a draft without a `target` keeps the stored values that it was made from. */
  baseValues: fieldsSchema.optional(),
  status: z.enum(['pending', 'saved', 'failed', 'conflict']),
  failureReason: z.enum(ERROR_REASONS).optional(),
  /** The revision that another device stored. */
  conflictRevision: z.int().optional(),
  /** The fields of each save that got no response. Any of them may have committed. */
  unconfirmedSaves: z.array(fieldsSchema).optional(),
});
export type Draft = z.output<typeof draftSchema>;

export const useDraftStore = createAccountStore<{ drafts: Record<string, Draft> }>({
  name: 'drafts',
  schema: z.object({ drafts: createLenientRecordSchema(draftSchema) }),
  initialState: { drafts: {} },
});

export function getDraft(draftKey: string): Draft | undefined {
  return useDraftStore.getState().drafts[draftKey];
}

export function setDraft(draftKey: string, draft: Draft): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
}

/** Does nothing if the draft has been discarded, by a logout for example. */
export function updateDraft(draftKey: string, changes: Partial<Draft>): void {
  const draft = getDraft(draftKey);
  if (draft) setDraft(draftKey, { ...draft, ...changes });
}

export function discardDraft(draftKey: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [draftKey]) }));
}

export function discardSavedDrafts(): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: omitBy(drafts, (draft) => draft.status === 'saved') as Record<string, Draft>,
  }));
}

/** Queues a failed draft again. A draft in conflict then replaces the other device's revision. */
export function requeueDraft(draftKey: string): void {
  const draft = getDraft(draftKey);
  if (!draft) return;
  const { conflictRevision, failureReason, ...rest } = draft;
  setDraft(draftKey, { ...rest, status: 'pending', baseRevision: conflictRevision ?? draft.baseRevision });
}

/** A saved draft stays current until a later revision arrives, because a listener lags behind a save. */
export function selectCurrentDraft(draft: Draft | undefined, storedRevision: number): Draft | undefined {
  return draft?.status === 'saved' && draft.baseRevision < storedRevision ? undefined : draft;
}
