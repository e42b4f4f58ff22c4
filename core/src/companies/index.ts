export * from './company';
export * from './companyProfileForm';
