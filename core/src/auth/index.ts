export * from './contracts';
export * from './normalizePhoneNumber';
export * from './profileSetup';
export * from './user';
export * from './verificationCode';
