export * from './contracts';
export * from './meeting';
export * from './meetingTimes';
