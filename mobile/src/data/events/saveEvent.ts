import { companySchema, DomainError, type EventFields, eventLinkSchema } from '@engawa/core';
import { doc, increment } from 'firebase/firestore';
import type { Backend } from '../backend';
import { commitWrite, parseDocument } from '../documents';

/** Creates the event or changes its editable fields, so that a repeated create has one effect. */
export function saveEvent(
  backend: Backend,
  { eventId, companyId }: { eventId: string; companyId: string },
  { location, startsAt, ...fields }: EventFields,
): Promise<void> {
  const { firestore } = backend;
  const eventReference = doc(firestore, 'events', eventId);
  const linkReference = doc(firestore, 'eventLinks', eventId);
  const url = fields.isOnline ? location : '';
  const publicFields = { ...fields, startsAt: new Date(startsAt), location: fields.isOnline ? '' : location };

  return commitWrite(backend, async (transaction) => {
    if ((await transaction.get(eventReference)).exists()) {
      const storedLink = parseDocument(await transaction.get(linkReference), eventLinkSchema);
      const linkRevision = increment(storedLink?.url === url ? 0 : 1);
      transaction.update(eventReference, { ...publicFields, linkRevision });
    } else {
      const company = parseDocument(
        await transaction.get(doc(firestore, 'companies', companyId)),
        companySchema,
      );
      if (company === null)
        throw new DomainError('not_found', `company ${companyId} is missing or malformed`);
      transaction.set(eventReference, {
        ...publicFields,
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
