export * from './Columns';
export * from './DeferredMount';
export * from './Screen';
export * from './SheetScreen';
