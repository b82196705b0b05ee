export * from './routes';
export * from './ticket';
