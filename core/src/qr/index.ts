export * from './contracts';
export * from './qrUrl';
