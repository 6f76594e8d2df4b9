export * from './local-date';
export * from './month';
export * from './zone-converter';
export * from './zoned-time';
