export * from './chunks';
export * from './delay';
export * from './task-queue';
