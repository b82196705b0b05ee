export * from './admin-action';
export * from './routes';
export * from './verdict';
