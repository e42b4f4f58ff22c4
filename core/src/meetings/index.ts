export * from './contracts';
export * from './meeting';
