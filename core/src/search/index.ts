export * from './bookmark';
export * from './companySearchEntry';
export * from './contracts';
export * from './matchCompany';
export * from './searchFilters';
export * from './searchKeys';
