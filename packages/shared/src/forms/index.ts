export * from './area-form';
export * from './fields';
export * from './piece-form';
export * from './reference-pitch-form';
export * from './session-form';
