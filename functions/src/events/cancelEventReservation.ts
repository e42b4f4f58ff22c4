import type { CallableHandler } from '../runtime/createCallable';
import { requireStudent } from '../runtime/requireCaller';
import { releaseSeat } from './releaseSeat';

export const cancelEventReservation: CallableHandler<'cancelEventReservation'> = async (
  context,
  caller,
  { eventId },
) => {
  const student = await requireStudent(context, caller);
  await releaseSeat(context, eventId, student.id);
  return {};
};
