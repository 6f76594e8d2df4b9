import { mapInTimeSlices } from '@upbow/shared/async';
import { useEffect } from 'react';

/** Leaves the first screen time to appear. */
const PRELOAD_DELAY_MS = 1500;

/** Evaluates each route's modules in the background, which would otherwise delay its first visit. */
export function usePreloadRoutes(routes: ReturnType<typeof require.context>): void {
  useEffect(() => {
    const timeout = setTimeout(() => void mapInTimeSlices(routes.keys(), routes), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [routes]);
}
