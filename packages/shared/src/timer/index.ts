export * from './active-timer';
export * from './goal';
export * from './practice-timer';
export * from './review';
export * from './stretches';
