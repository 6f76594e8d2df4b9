import type { PracticeHistory } from '@upbow/shared/practice';
import { useEffect } from 'react';

import { MOTION } from '@/theme';

import { usePracticeData } from './usePracticeData';

/** Fills a per-month cache once the screen has animated in, so that the next tap finds it ready. */
export function usePrepareHistory(prepare: (history: PracticeHistory) => Promise<void>): void {
  const history = usePracticeData((data) => data.history);
  useEffect(() => {
    const timeout = setTimeout(() => void prepare(history), MOTION.slowMs);
    return () => clearTimeout(timeout);
  }, [history, prepare]);
}
