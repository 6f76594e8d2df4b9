export * from './chunks';
export * from './progress';
export * from './task-queue';
export * from './wait';
