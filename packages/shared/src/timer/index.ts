export * from './active-timer';
export * from './practice-timer';
export * from './review';
