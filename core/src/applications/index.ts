export * from './applicantCsv';
export * from './application';
export * from './applicationCounts';
export * from './applicationForm';
export * from './applicationStatus';
export * from './contracts';
