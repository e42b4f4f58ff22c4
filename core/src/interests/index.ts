export * from './contracts';
export * from './interest';
export * from './interestStatus';
