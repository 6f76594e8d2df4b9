export * from './file-error';
export * from './file-text';
