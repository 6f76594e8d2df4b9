import { type ReactNode, useDeferredValue } from 'react';

/**
 * Mounts `children` in an interruptible render after its parent has mounted, so that a screen's
 * transition starts without waiting for its slowest content.
 */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const hasParentMounted = useDeferredValue(true, false);
  return hasParentMounted && children;
}
