export * from './clock-time';
export * from './wall-clock';
