export type * from './clock';
export type * from './device';
export type * from './instance-lock';
export type * from './key-value-storage';
export type * from './microphone';
export type * from './reminder-scheduler';
export type * from './speaker';
export type * from './sync-adapters';
