export * from './field-filters';
export * from './results';
export * from './routes';
export * from './search';
