export * from './contracts';
export * from './createProposalFormSchema';
export * from './meeting';
export * from './meetingTimes';
