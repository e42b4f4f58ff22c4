export const JOB_TYPES = [
  'engineering',
  'design',
  'sales',
  'planning',
  'marketing',
  'research',
  'production',
  'administration',
  'consulting',
  'customer_service',
  'editorial',
  'teaching',
  'care',
] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const EMPLOYMENT_TYPES = ['full_time', 'long_intern', 'short_intern', 'part_time'] as const;
export type EmploymentType = (typeof EMPLOYMENT_TYPES)[number];
