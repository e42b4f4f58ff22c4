export * from './meetingEvent';
export * from './message';
export * from './thread';
