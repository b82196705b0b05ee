export * from './amount';
export * from './currency';
export * from './format';
export * from './typed-amount';
