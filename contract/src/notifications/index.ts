export * from './kinds';
export * from './notification';
export * from './routes';
