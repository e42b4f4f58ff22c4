export * from './buildUpNextItems';
