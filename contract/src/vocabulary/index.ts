export * from './broader';
export * from './genres';
export * from './instruments';
export * from './lookup';
export * from './subjects';
export * from './term';
export * from './type-names';
