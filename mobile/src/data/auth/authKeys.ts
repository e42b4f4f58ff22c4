export const authKeys = {
  user: (userId: string | null) => ['auth', 'user', userId] as const,
  roleClaim: (userId: string | null) => ['auth', 'roleClaim', userId] as const,
  activity: (userId: string | null) => ['auth', 'activity', userId] as const,
};
