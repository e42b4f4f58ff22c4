export * from './contracts';
export * from './studentFilters';
export * from './studentIndex';
export * from './studentRelations';
