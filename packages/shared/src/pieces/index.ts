export * from './piece-history';
export * from './piece-label';
