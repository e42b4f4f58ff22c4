export * from './contracts';
export * from './studentProfile';
