import { getToday } from '@upbow/shared/dates';
import { MAX_SESSION_SECONDS } from '@upbow/shared/records';
import { getElapsedMilliseconds } from '@upbow/shared/timer';

import type { AppStores } from './app-stores';

const MINUTE_MS = 60_000;

/**
 * Rolls the date over at midnight and stops the timer at its limit. It checks on every minute
 * because one long timeout would miss a clock change, a zone change or a sleeping computer.
 */
export function watchClock({ device, today, timer }: AppStores): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function checkClock(): void {
    const now = device.clock.getTime();
    const date = getToday(device.clock);
    const timeZone = device.clock.getTimeZone();
    if (date !== today.getState().date || timeZone !== today.getState().timeZone) {
      today.setState({ date, timeZone });
    }

    const activeTimer = timer.state.getState().value;
    const msUntilLimit = activeTimer
      ? MAX_SESSION_SECONDS * 1000 - getElapsedMilliseconds(activeTimer, now)
      : Infinity;
    if (msUntilLimit === 0) {
      // A failed write is retried at the next check.
      timer.finishIfAtLimit().catch(() => undefined);
    }

    clearTimeout(timeout);
    const msUntilNextMinute = MINUTE_MS - (now % MINUTE_MS);
    timeout = setTimeout(checkClock, Math.min(msUntilNextMinute, msUntilLimit || Infinity));
  }

  checkClock();
  const unsubscribe = device.lifecycle.subscribe(checkClock);
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}
