export * from './entrySheet';
