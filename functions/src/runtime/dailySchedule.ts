/** For clean-ups, at the hour when Japan is least active. */
export const DAILY_SCHEDULE = { schedule: 'every day 04:00', timeZone: 'Asia/Tokyo', timeoutSeconds: 1_800 };
