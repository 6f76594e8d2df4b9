export * from './formatters';
export * from './locale';
export * from './translations';
