export * from './Columns';
export * from './Screen';
export * from './SheetScreen';
