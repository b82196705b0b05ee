export * from './routes';
export * from './town';
