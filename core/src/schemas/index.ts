export * from './contract';
export * from './createNormalizedSchema';
export * from './fields';
export * from './validationCodes';
