export * from './comment';
export * from './routes';
