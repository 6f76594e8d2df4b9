export * from './piece-history';
