export * from './getSideReadAt';
export * from './meetingEvent';
export * from './message';
export * from './summarizeMessage';
export * from './thread';
