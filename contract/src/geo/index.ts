export * from './coordinates';
export * from './position';
