import { z } from 'zod';
import {
  compositeIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  emptySchema,
  idSchema,
} from '../schemas';
import { MAX_INTEREST_MESSAGE_LENGTH } from './interest';

export const wantToTalkFormSchema = z.object({
  message: z.string().trim().pipe(createTextSchema(MAX_INTEREST_MESSAGE_LENGTH)),
});
export const offerFormSchema = z.object({ message: createRequiredTextSchema(MAX_INTEREST_MESSAGE_LENGTH) });

export const INTEREST_CONTRACTS = {
  sendWantToTalk: { request: wantToTalkFormSchema.extend({ companyId: idSchema }), response: emptySchema },
  sendOffer: { request: offerFormSchema.extend({ studentId: idSchema }), response: emptySchema },
  respondToInterest: {
    request: z.object({ interestId: compositeIdSchema, response: z.enum(['accepted', 'declined']) }),
    response: emptySchema,
  },
};
