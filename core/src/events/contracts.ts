import { z } from 'zod';
import { emptySchema, idSchema } from '../schemas';

const eventContract = { request: z.object({ eventId: idSchema }), response: emptySchema };

export const EVENT_CONTRACTS = {
  reserveEvent: eventContract,
  cancelEventReservation: eventContract,
  cancelEvent: eventContract,
};
