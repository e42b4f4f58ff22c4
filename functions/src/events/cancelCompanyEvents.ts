import type { ServerContext } from '../runtime/ServerContext';

/** Cancels the company's upcoming events, which notifies those who reserved. Safe to repeat. */
export async function cancelCompanyEvents(context: ServerContext, companyId: string): Promise<void> {
  const upcomingEvents = await context.firestore
    .collection('events')
    .where('companyId', '==', companyId)
    .where('isCancelled', '==', false)
    .where('startsAt', '>', context.getNow())
    .orderBy('startsAt')
    .get();
  await Promise.all(upcomingEvents.docs.map((event) => event.ref.update({ isCancelled: true })));
}
