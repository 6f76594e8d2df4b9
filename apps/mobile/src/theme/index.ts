export * from './colours';
export * from './scales';
export * from './theme';
export * from './typography';
