export * from './countCharacters';
