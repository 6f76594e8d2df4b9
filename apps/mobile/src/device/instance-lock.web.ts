import type { InstanceLock, InstanceLockRequest, InstanceLockResult } from '@upbow/shared/device';

const LOCK_NAME = 'upbow-storage';

/** Long enough for the previous document of a reloading tab to release the lock. */
const ACQUIRE_TIMEOUT_MS = 1000;

export function createInstanceLock(): InstanceLock {
  let holder: InstanceLockRequest | null = null;

  function requestLock(request: InstanceLockRequest): Promise<InstanceLockResult> {
    const options = request.steal
      ? { steal: true }
      : { signal: AbortSignal.timeout(ACQUIRE_TIMEOUT_MS) };

    return new Promise((resolve) => {
      const holdUntilStolen = (): Promise<never> => {
        holder = request;
        resolve('acquired');
        return new Promise(() => undefined);
      };
      // Rejects when the wait times out, or later when another tab steals the lock.
      navigator.locks.request(LOCK_NAME, options, holdUntilStolen).catch(() => {
        holder?.onLost();
        holder = null;
        resolve('held-elsewhere');
      });
    });
  }

  return {
    async acquire(request) {
      if (!window.isSecureContext) {
        return 'insecure-origin';
      }
      if (holder) {
        holder = request;
        return 'acquired';
      }
      return requestLock(request);
    },
  };
}
