export * from './DomainError';
export * from './errorReasons';
export * from './getErrorReason';
export * from './redactText';
