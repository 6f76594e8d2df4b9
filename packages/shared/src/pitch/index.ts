export type { Fifth } from './fifth-finder';
export * from './pcm16-decoder';
export * from './pitch-detector';
