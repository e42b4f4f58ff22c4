import { cloneDeep } from 'es-toolkit/object';
import type { z } from 'zod';
import { type DraftFields, getDraft, selectCurrentDraft, setDraft } from '../../stores/draftStore';

/** What a draft is made from, and where it is saved. */
export interface DraftSource<Values extends DraftFields, Fields extends DraftFields> {
  draftKey: string;
  /** Turns form values into the fields to store. */
  schema: z.ZodType<Fields, Values>;
  /** The stored data as form values. They must survive JSON. */
  savedValues: Values;
  /**
   * The existing document to update, the path of the field that counts its saves, and that field's value.
   * Without it, the draft stays on the device until `discardDraft`.
   */
  autosave?: { path: string; revisionField: string; revision: number };
}

export function readDraftValues<Values extends DraftFields, Fields extends DraftFields>({
  draftKey,
  savedValues,
  autosave,
}: DraftSource<Values, Fields>): Values {
  const draft = selectCurrentDraft(getDraft(draftKey), autosave?.revision ?? 0);
  return draft ? (draft.values as Values) : savedValues;
}

/** The stored values that the form's unsaved changes were made from. */
export function readBaseValues(draftKey: string, savedValues: DraftFields): DraftFields {
  return getDraft(draftKey)?.baseValues ?? savedValues;
}

/** Stores `values` on the device. A conflict stays open until the user resolves it. */
export function writeDraftValues<Values extends DraftFields, Fields extends DraftFields>(
  { draftKey, schema, savedValues, autosave }: DraftSource<Values, Fields>,
  values: Values,
): void {
  const storedRevision = autosave?.revision ?? 0;
  const draft = selectCurrentDraft(getDraft(draftKey), storedRevision);
  setDraft(draftKey, {
    ...draft,
    // react-hook-form mutates its values in place.
    values: cloneDeep(values),
    fields: autosave ? (schema.safeParse(values).data ?? null) : null,
    target: autosave ? { path: autosave.path, revisionField: autosave.revisionField } : null,
    baseRevision: draft?.baseRevision ?? storedRevision,
    baseValues: autosave ? undefined : readBaseValues(draftKey, savedValues),
    status: draft?.status === 'conflict' ? 'conflict' : 'pending',
  });
}
