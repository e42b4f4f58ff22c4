export const resumeKeys = {
  profile: (userId: string | null) => ['resume', 'profile', userId] as const,
};
