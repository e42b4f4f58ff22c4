export const staffKeys = {
  recruiter: (userId: string) => ['staff', 'recruiter', userId] as const,
  recruiters: (companyId: string) => ['staff', 'recruiters', companyId] as const,
  invites: (companyId: string) => ['staff', 'invites', companyId] as const,
};
