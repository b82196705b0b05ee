export * from './about';
export * from './credentials';
export * from './routes';
export * from './user';
