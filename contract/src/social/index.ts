export * from './flow';
export * from './routes';
