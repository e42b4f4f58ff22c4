export * from './application';
export * from './contracts';
