import { millisecondsInDay } from 'date-fns/constants';

import { type LocalDate, shiftDate } from './local-date';
import { toInstant, toTimeOfDay } from './zoned-time';

interface Midnight {
  instant: number;
  nextDate: LocalDate;
}

/** Converts many wall times of one zone. `toInstant` is slow, so it runs about once per date. */
export class ZoneConverter {
  private readonly midnightsByDate = new Map<LocalDate, Midnight>();

  constructor(private readonly timeZone: string) {}

  /** Returns milliseconds since the Unix epoch. */
  toInstant(date: LocalDate, secondOfDay: number): number {
    const { instant, nextDate } = this.getMidnight(date);
    const hasConstantOffset = this.getMidnight(nextDate).instant - instant === millisecondsInDay;
    if (hasConstantOffset) {
      return instant + secondOfDay * 1000;
    }
    const time = toTimeOfDay(Math.floor(secondOfDay / 60));
    return toInstant({ date, time }, this.timeZone) + (secondOfDay % 60) * 1000;
  }

  private getMidnight(date: LocalDate): Midnight {
    let midnight = this.midnightsByDate.get(date);
    if (!midnight) {
      const instant = toInstant({ date, time: '00:00' }, this.timeZone);
      midnight = { instant, nextDate: shiftDate(date, 1) };
      this.midnightsByDate.set(date, midnight);
    }
    return midnight;
  }
}
