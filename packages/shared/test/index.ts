export * from './fake-clock';
export * from './memory-storage';
export * from './seeded-random';
