import { z } from 'zod';
import { emptySchema } from '../schemas';
import { deviceRegistrationSchema, pushTokenSchema } from './deviceToken';

export const NOTIFICATION_CONTRACTS = {
  registerDevice: { request: deviceRegistrationSchema, response: emptySchema },
  unregisterDevice: { request: z.object({ token: pushTokenSchema }), response: emptySchema },
};
