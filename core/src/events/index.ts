export * from './contracts';
export * from './event';
export * from './eventForm';
export * from './eventStatus';
