export * from './buildResumeSnapshot';
export * from './companyProfileView';
export * from './contracts';
export * from './requiredFields';
export * from './studentProfile';
