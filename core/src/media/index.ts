export * from './contracts';
export * from './mediaItem';
