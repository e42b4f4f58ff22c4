import { z } from 'zod';
import { PREFECTURES } from '../catalog';
import { createNormalizedSchema } from '../schemas';
import { normalizePostalCode } from './postalCode';

const postalAddressSchema = z.object({
  prefecture: z.enum(PREFECTURES),
  /** The city and town. */
  address: z.string(),
});
export type PostalAddress = z.output<typeof postalAddressSchema>;

export const RESUME_CONTRACTS = {
  lookUpPostalCode: {
    request: z.object({ postalCode: createNormalizedSchema(normalizePostalCode, 'postal_code') }),
    /** One code can span several towns, and even two prefectures. */
    response: z.object({ addresses: z.array(postalAddressSchema) }),
  },
};
