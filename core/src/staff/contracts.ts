import { z } from 'zod';
import { createNormalizedSchema, emptySchema, idSchema } from '../schemas';
import { normalizeInviteCode } from './invite';
import { recruiterProfileSchema } from './recruiter';

const inviteCodeSchema = createNormalizedSchema(normalizeInviteCode, 'invite_code');

export const joinCompanySchema = recruiterProfileSchema
  .omit({ photoKey: true })
  .extend({ inviteCode: inviteCodeSchema });

export const STAFF_CONTRACTS = {
  joinCompany: { request: joinCompanySchema, response: emptySchema },
  createInvite: {
    /** Repeating a `requestId` returns the same invite. */
    request: z.object({ requestId: idSchema }),
    response: z.object({ inviteCode: z.string() }),
  },
  revokeInvite: { request: z.object({ inviteCode: inviteCodeSchema }), response: emptySchema },
  setRecruiterAdmin: { request: z.object({ userId: idSchema, isAdmin: z.boolean() }), response: emptySchema },
  removeRecruiter: { request: z.object({ userId: idSchema }), response: emptySchema },
};
