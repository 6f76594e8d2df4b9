export * from './delay';
export * from './task-queue';
