export * from './contracts';
export * from './interest';
