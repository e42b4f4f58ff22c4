export * from './contracts';
export * from './userSettings';
