export * from './fields';
export * from './session-form';
