export * from './AppearanceProvider';
export * from './AppProvider';
