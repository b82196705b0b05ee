export * from './common';
export * from './errors';
export * from './feed';
export * from './settings';
export * from './sign-in';
export * from './states';
export * from './tabs';
export * from './welcome';
