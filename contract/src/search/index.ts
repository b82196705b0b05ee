export * from './fold';
export * from './plurals';
