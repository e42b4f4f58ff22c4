import { z } from 'zod';
import { compositeIdSchema } from '../schemas';
import { APPLICATION_STATUSES } from './application';

export const APPLICATION_CONTRACTS = {
  setApplicationStatus: {
    request: z.object({
      applicationId: compositeIdSchema,
      /** The status that the recruiter saw, so that a concurrent change is detected. */
      expectedStatus: z.enum(APPLICATION_STATUSES),
      status: z.enum(APPLICATION_STATUSES),
    }),
    /** `threadId` is null unless this call moved the application to an interview and the pair may chat. */
    response: z.object({ threadId: compositeIdSchema.nullable() }),
  },
};
