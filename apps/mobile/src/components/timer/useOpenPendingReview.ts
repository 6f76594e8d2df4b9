import { isInReview } from '@upbow/shared/timer';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/providers';

/** Opens the review from the tabs: at launch, or when the timer stops at its limit. */
export function useOpenPendingReview(): void {
  const isFocused = useIsFocused();
  const isReviewPending = useStore(
    useStores().timer.state,
    ({ value }) => value !== null && isInReview(value),
  );

  const openReview = useEffectEvent(() => {
    if (isFocused) {
      router.navigate('/timer');
    }
  });

  useEffect(() => {
    if (isReviewPending) {
      openReview();
    }
  }, [isReviewPending]);
}
