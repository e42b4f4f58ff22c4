export * from './contracts';
export * from './eraseVideoMetadata';
export * from './mediaItem';
export * from './mediaLimits';
export * from './storageKey';
