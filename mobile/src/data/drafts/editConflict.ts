import { isEqual } from 'es-toolkit/predicate';
import type { DraftFields } from '../../stores/draftStore';

/** The form values that an edit started from. Null saves over whatever is stored. */
export type BaseValues = DraftFields | null;

export class EditConflictError extends Error {}

/** Finding `editedValues` already stored is no conflict: the response to an earlier attempt was lost. */
export function assertNoEditConflict(
  baseValues: BaseValues,
  storedValues: DraftFields,
  editedValues: DraftFields,
): void {
  if (baseValues === null || isEqual(storedValues, baseValues) || isEqual(storedValues, editedValues)) return;
  throw new EditConflictError('storedValues differ from both baseValues and editedValues');
}
