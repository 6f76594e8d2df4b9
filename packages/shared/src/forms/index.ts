export * from './area-form';
export * from './changed-fields';
export * from './fields';
export * from './piece-form';
export * from './reference-pitch-form';
export * from './session-form';
