export * from './note-names';
export * from './notes';
export * from './pitch-tracker';
export * from './reading';
export * from './tuner-session';
