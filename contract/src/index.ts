export * from './accounts';
export * from './core';
export * from './events';
export * from './media';
export * from './profiles';
export * from './routes';
