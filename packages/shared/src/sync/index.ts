export { getSyncFault, type SyncFault } from './fault';
export * from './forms';
export * from './sync-service';
