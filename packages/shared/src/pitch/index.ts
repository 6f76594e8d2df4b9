export { getCents } from './cents';
export * from './pcm16-decoder';
export * from './pitch-detector';
