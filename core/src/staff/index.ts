export * from './contracts';
export * from './invite';
export * from './recruiter';
