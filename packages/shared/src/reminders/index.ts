export * from './plan';
export * from './reminder';
export * from './reminder-service';
