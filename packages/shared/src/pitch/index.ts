export * from './pcm16-decoder';
export * from './pitch-detector';
