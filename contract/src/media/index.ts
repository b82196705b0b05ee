export * from './limits';
export * from './media';
export * from './routes';
