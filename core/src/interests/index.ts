export * from './contracts';
export * from './interest';
export * from './interestStatus';
export * from './offerQuota';
export * from './relationship';
export * from './replyTime';
