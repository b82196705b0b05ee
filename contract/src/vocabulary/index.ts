export * from './broader';
export * from './genres';
export * from './instruments';
export * from './subjects';
export * from './term';
export * from './type-names';
