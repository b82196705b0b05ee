export * from './conversation';
export * from './message';
export * from './order';
export * from './routes';
