export * from './area-commands';
export * from './piece-commands';
export * from './practice-data';
export * from './repository';
export * from './rest-day-commands';
export * from './session-commands';
export * from './settings-commands';
