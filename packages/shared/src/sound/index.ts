export * from './click-samples';
export * from './click-sequence';
export * from './sound-player';
export * from './sound-settings';
export * from './tap-tempo';
