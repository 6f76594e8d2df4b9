export * from './area';
export * from './metadata';
export * from './piece';
export * from './record';
export * from './rest-day';
export * from './session';
export * from './settings';
export * from './text';
