/** The user IDs behind the one-tap logins. The recruiter and the admin both work at Minamo Labs. */
export const DEMO_LOGINS: Record<'student' | 'recruiter' | 'admin', string> = {
  student: 'sora-aoki',
  recruiter: 'ren-okada',
  admin: 'yuto-hoshino',
};
