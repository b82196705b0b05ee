export * from './open-state';
export * from './opening-hours';
export * from './week-spans';
