export type { OnProgress } from '../async';
export * from './file-error';
export * from './file-text';
