export * from './contracts';
export * from './mediaItem';
export * from './mediaLimits';
export * from './storageKey';
