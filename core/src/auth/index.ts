export * from './contracts';
export * from './normalizePhoneNumber';
export * from './user';
export * from './verificationCode';
