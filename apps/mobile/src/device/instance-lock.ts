import type { InstanceLock } from '@upbow/shared/device';

/** iOS and Android run a single instance of the app. */
export function createInstanceLock(): InstanceLock {
  return { acquire: () => Promise.resolve('acquired') };
}
