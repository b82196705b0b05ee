export * from './concerts';
export * from './lessons';
export * from './marketplace';
export * from './nights';
