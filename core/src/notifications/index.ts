export * from './contracts';
export * from './notification';
export * from './notificationUrl';
export * from './userSettings';
