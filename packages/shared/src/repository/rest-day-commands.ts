import type { LocalDate } from '../dates';
import type { Repository } from './repository';

/** The id comes from the date, so two devices that mark the same day write the same record. */
export function setRestDay(
  repository: Repository,
  date: LocalDate,
  isRestDay: boolean,
): Promise<void> {
  return repository.saveDrafts(() => [
    { id: `rest-day:${date}`, kind: 'rest-day', date, deleted: !isRestDay },
  ]);
}
