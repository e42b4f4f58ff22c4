import type { EventFields } from '@engawa/core';
import { doc } from 'firebase/firestore';
import type { Backend } from '../backend';
import { commitWrite } from '../documents';

/** Creates the event or changes its editable fields, so that a repeated create has one effect. */
export function saveEvent(
  backend: Backend,
  { eventId, companyId }: { eventId: string; companyId: string },
  fields: EventFields,
): Promise<void> {
  const reference = doc(backend.firestore, 'events', eventId);
  const storedFields = { ...fields, startsAt: new Date(fields.startsAt) };
  return commitWrite(backend, async (transaction) => {
    if ((await transaction.get(reference)).exists()) transaction.update(reference, storedFields);
    else transaction.set(reference, { ...storedFields, companyId, reservationCount: 0, isCancelled: false });
  });
}
