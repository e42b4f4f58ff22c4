import { z } from 'zod';
import { LANGUAGES } from '../catalog';

export const NOTIFICATION_KINDS = [
  'offer',
  'want_to_talk',
  'match',
  'application',
  'application_status',
  'message',
  'meeting',
  'event',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** `userSettings/{userId}`. The document and each of its fields may be missing. */
export const userSettingsSchema = z.object({
  language: z.enum(LANGUAGES).default('ja'),
  mutedKinds: z.array(z.enum(NOTIFICATION_KINDS)).default([]),
});
export type UserSettings = z.output<typeof userSettingsSchema>;
