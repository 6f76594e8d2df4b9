export * from './document-store';
export * from './partition';
export * from './record-store';
export * from './revocable-storage';
export * from './stored-value';
