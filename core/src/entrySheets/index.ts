export * from './entrySheet';
export * from './questionForm';
