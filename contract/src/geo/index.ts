export * from './bounds';
export * from './coordinates';
export * from './position';
