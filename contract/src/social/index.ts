export * from './flow';
export * from './meta-routes';
export * from './routes';
