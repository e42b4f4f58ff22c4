export * from './abuseReport';
export * from './block';
export * from './contracts';
export * from './legalPages';
