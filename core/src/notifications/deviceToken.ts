import { z } from 'zod';
import { idSchema, instantSchema } from '../schemas';

/** An APNs token is hexadecimal; an FCM token is base64url with a colon. */
export const pushTokenSchema = z.string().regex(/^[A-Za-z0-9][\w:-]{0,999}$/);

export const deviceRegistrationSchema = z.object({
  token: pushTokenSchema,
  platform: z.enum(['ios', 'android']),
});
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

/** `deviceTokens/{token}`. A token has one user, the last to register it. */
export const deviceTokenSchema = z.object({
  ...deviceRegistrationSchema.shape,
  userId: idSchema,
  registeredAt: instantSchema,
});
export type DeviceToken = z.output<typeof deviceTokenSchema>;

/** The app creates this Android channel, and the server addresses it. */
export const NOTIFICATION_CHANNEL_ID = 'default';
