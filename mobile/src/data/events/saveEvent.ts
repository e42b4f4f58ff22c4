import {
  buildEventFormValues,
  companyEventSchema,
  companySchema,
  type EventFields,
  eventLinkSchema,
} from '@engawa/core';
import { doc, increment } from 'firebase/firestore';
import type { Backend } from '../backend';
import { commitWrite, parseDocument, requireDocument } from '../documents';
import { assertNoEditConflict, type BaseValues } from '../drafts/editConflict';

/** Creates the event or changes its editable fields, so that a repeated create has one effect. */
export function saveEvent(
  backend: Backend,
  { eventId, companyId }: { eventId: string; companyId: string },
  { location, startsAt, ...fields }: EventFields,
  baseValues: BaseValues,
): Promise<void> {
  const { firestore } = backend;
  const eventReference = doc(firestore, 'events', eventId);
  const linkReference = doc(firestore, 'eventLinks', eventId);
  const url = fields.isOnline ? location : '';
  const publicFields = { ...fields, startsAt: new Date(startsAt), location: fields.isOnline ? '' : location };

  return commitWrite(backend, async (transaction) => {
    const event = parseDocument(await transaction.get(eventReference), companyEventSchema);
    if (event) {
      const storedLink = parseDocument(await transaction.get(linkReference), eventLinkSchema);
      assertNoEditConflict(
        baseValues,
        buildEventFormValues(event, event.isOnline ? (storedLink?.url ?? '') : event.location),
        buildEventFormValues({ ...event, ...fields, startsAt }, location),
      );
      const linkRevision = increment(storedLink?.url === url ? 0 : 1);
      transaction.update(eventReference, { ...publicFields, linkRevision });
    } else {
      const company = await requireDocument(
        transaction,
        doc(firestore, 'companies', companyId),
        companySchema,
      );
      transaction.set(eventReference, {
        ...publicFields,
        eventId,
        companyId,
        companyName: company.name,
        companyLogoKey: company.logoKey,
        linkRevision: 0,
        reservationCount: 0,
        isCancelled: false,
      });
    }
    transaction.set(linkReference, { url });
  });
}
