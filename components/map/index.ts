export * from './tarima-map';
