export * from './Columns';
export * from './Screen';
