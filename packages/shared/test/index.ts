export * from './fake-clock';
export * from './fixtures';
export * from './memory-storage';
export * from './seeded-random';
