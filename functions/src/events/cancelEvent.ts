import { companyEventSchema, DomainError, isEventUpcoming } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import { requireDocument } from '../runtime/documents';
import { requireRecruiter } from '../runtime/requireCaller';

/** Reservations stay, so that those who reserved see that the event was cancelled. */
export const cancelEvent: CallableHandler<'cancelEvent'> = async (context, caller, { eventId }) => {
  const { companyId } = await requireRecruiter(context, caller);
  const reference = context.firestore.doc(`events/${eventId}`);
  const event = await requireDocument(reference, companyEventSchema);
  if (event.companyId !== companyId) {
    throw new DomainError('forbidden', `event ${eventId} does not belong to company ${companyId}`);
  }
  if (event.isCancelled) return {};
  if (!isEventUpcoming(event, context.getNow().getTime())) {
    throw new DomainError('event_closed', `event ${eventId} has started`);
  }
  await reference.update({ isCancelled: true });
  return {};
};
