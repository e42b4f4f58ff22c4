export * from './contracts';
export * from './deviceToken';
export * from './notification';
export * from './notificationUrl';
export * from './userSettings';
