export const myPageKeys = {
  applications: (postingIds: string[]) => ['myPage', 'applications', postingIds] as const,
};
