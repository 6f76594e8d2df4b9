import { toWallTime } from '@upbow/shared/dates';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useTimeZone, useToday } from '@/hooks/useToday';
import { useFormatters, useStores } from '@/providers';

/** Returns the state of sync in one line. */
export function useSyncSummary(): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { sync } = useStores();
  const timeZone = useTimeZone();
  const today = useToday();
  const { phase, fault, lastSyncedAt, pendingCount, rejected } = useStore(sync.state);

  if (phase === 'off') {
    return t('sync.status.off');
  }
  if (phase === 'failed') {
    const cause = t(fault === 'offline' ? 'sync.status.offline' : 'sync.status.failed');
    return pendingCount > 0
      ? `${cause} · ${t('sync.status.waiting', { count: pendingCount })}`
      : cause;
  }
  if (rejected.length > 0) {
    return t('sync.status.rejected', { count: rejected.length });
  }
  if (phase === 'syncing' || pendingCount > 0 || lastSyncedAt === null) {
    return t('sync.status.syncing');
  }
  const { date, time } = toWallTime(lastSyncedAt, timeZone);
  return t('sync.status.synced', {
    time: date === today ? formatTime(time) : formatDate(date, 'medium'),
  });
}
