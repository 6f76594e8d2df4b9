export * from './chunks';
export * from './delay';
export * from './progress';
export * from './task-queue';
