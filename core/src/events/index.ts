export * from './contracts';
export * from './event';
export * from './eventStatus';
