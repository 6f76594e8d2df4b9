import type { ReactNode } from 'react';

import { Screen } from '@/components/layout';
import { Spinner } from '@/components/ui';
import { useIsHistoryLoading } from '@/hooks/usePracticeData';

import { NotFoundScreen } from './NotFoundScreen';

/** The record may be in a month that has not loaded yet. */
export function MissingRecordScreen(): ReactNode {
  return useIsHistoryLoading() ? (
    <Screen kind="bare">
      <Spinner />
    </Screen>
  ) : (
    <NotFoundScreen />
  );
}
