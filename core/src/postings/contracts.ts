import { z } from 'zod';
import { emptySchema, idSchema } from '../schemas';

export const POSTING_CONTRACTS = {
  deletePosting: { request: z.object({ postingId: idSchema }), response: emptySchema },
};
