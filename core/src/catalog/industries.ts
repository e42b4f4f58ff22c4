export const INDUSTRIES = [
  'it',
  'manufacturing',
  'food',
  'retail',
  'trading',
  'finance',
  'consulting',
  'media',
  'healthcare',
  'education',
  'construction',
  'logistics',
  'hospitality',
  'energy',
  'agriculture',
  'public_service',
] as const;
export type Industry = (typeof INDUSTRIES)[number];
