import { afterEach, expect, it, vi } from 'vitest';

import { mapInTimeSlices } from './progress';

afterEach(() => vi.useRealTimers());

it('reports progress and runs timers between time slices', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const events: unknown[] = [];
  setTimeout(() => events.push('timer'), 0);
  const processSlowly = (item: string) => {
    events.push(item);
    vi.setSystemTime(Date.now() + 100);
  };

  await mapInTimeSlices(['first', 'second'], processSlowly, (fraction) => events.push(fraction));

  expect(events).toEqual(['first', 0.5, 'timer', 'second', 1]);
});
