export * from './local-date';
export * from './month';
export * from './zoned-time';
