import { countDaysBetween, type LocalDate } from '@upbow/shared/dates';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useToday';

export function useLastPlayedText(lastPlayed: LocalDate | undefined): string {
  const { t } = useTranslation();
  const today = useToday();
  if (!lastPlayed) {
    return t('pieces.neverPlayed');
  }
  const count = countDaysBetween(lastPlayed, today);
  return count > 0 ? t('pieces.playedDaysAgo', { count }) : t('pieces.playedToday');
}
