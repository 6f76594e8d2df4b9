import { getSyncFault, type SyncFault } from '@upbow/shared/sync';
import { useCallback, useState } from 'react';

interface SyncRequest {
  isPending: boolean;
  fault: SyncFault | null;
  runRequest: (request: () => Promise<unknown>) => void;
}

/** Tracks a call to the server that the player started. */
export function useSyncRequest(): SyncRequest {
  const [isPending, setIsPending] = useState(false);
  const [fault, setFault] = useState<SyncFault | null>(null);

  const runRequest = useCallback((request: () => Promise<unknown>) => {
    setIsPending(true);
    setFault(null);
    request()
      .catch((error: unknown) => setFault(getSyncFault(error)))
      .finally(() => setIsPending(false));
  }, []);

  return { isPending, fault, runRequest };
}
