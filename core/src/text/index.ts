export * from './countCharacters';
export * from './keywords';
export * from './normalizeSearchText';
export * from './removeSeparators';
