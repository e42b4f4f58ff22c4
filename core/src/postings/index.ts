export * from './contracts';
export * from './posting';
