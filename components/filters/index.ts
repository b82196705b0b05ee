export * from './choice-filters';
export * from './filter';
export * from './filter-bar';
export * from './range-filters';
export * from './use-filter-input';
