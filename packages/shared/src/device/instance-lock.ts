export interface InstanceLockRequest {
  /** Takes the lock from its holder instead of failing. */
  steal: boolean;
  /** Called when another instance steals the lock. */
  onLost(): void;
}

export type InstanceLockResult = 'acquired' | 'held-elsewhere' | 'insecure-origin';

/** Limits storage access to one running instance, since browser tabs share one database. */
export interface InstanceLock {
  acquire(request: InstanceLockRequest): Promise<InstanceLockResult>;
}
