import { companyEventSchema } from '@engawa/core';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { createCallable } from '../runtime/createCallable';
import { parseDocument } from '../runtime/documents';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { cancelEvent } from './cancelEvent';
import { cancelEventReservation } from './cancelEventReservation';
import { notifyEventChange } from './notifyEventChange';
import { reserveEvent } from './reserveEvent';

export function createEventFunctions(context: ServerContext): FunctionTable {
  return {
    cancelEvent: createCallable(context, 'cancelEvent', cancelEvent),
    cancelEventReservation: createCallable(context, 'cancelEventReservation', cancelEventReservation),
    reserveEvent: createCallable(context, 'reserveEvent', reserveEvent),
    notifyEventChange: onDocumentUpdated('events/{eventId}', async ({ data, id }) => {
      const before = data && parseDocument(data.before, companyEventSchema);
      const after = data && parseDocument(data.after, companyEventSchema);
      if (before && after) await notifyEventChange(context, before, after, id);
    }),
  };
}
