export const companyKeys = {
  detail: (companyId: string) => ['companies', 'detail', companyId] as const,
};
