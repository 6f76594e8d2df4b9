export * from './fake-clock';
export * from './fake-microphone';
export * from './fake-reminder-scheduler';
export * from './fixtures';
export * from './memory-storage';
export * from './memory-sync-server';
export * from './seeded-random';
export * from './signals';
