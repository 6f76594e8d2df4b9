import { isInReview } from '@upbow/shared/timer';
import type { ReactNode } from 'react';

import { useActiveTimer } from '@/hooks/useActiveTimer';
import { useLastDefined } from '@/hooks/useLastDefined';

import { PracticeStep } from './PracticeStep';
import { ReviewStep } from './ReviewStep';

export function TimerScreen(): ReactNode {
  const activeTimer = useLastDefined(useActiveTimer());
  return activeTimer && isInReview(activeTimer) ? (
    <ReviewStep activeTimer={activeTimer} />
  ) : (
    <PracticeStep activeTimer={activeTimer} />
  );
}
