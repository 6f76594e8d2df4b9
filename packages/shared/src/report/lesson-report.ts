import { type LocalDate, toEpochDay, toWallTime } from '../dates';
import {
  type AreaShare,
  computeBars,
  type DateRange,
  type Insights,
  listAreaShares,
  listDaysByMonth,
  sumRange,
  type Totals,
} from '../insights';
import { groupByPiece } from '../pieces';
import { sumAreaSeconds } from '../practice';
import type { Area, Piece } from '../records';
import type { PracticeData } from '../repository';

export interface LessonReport extends Totals, Pick<Insights, 'barUnit' | 'bars'> {
  range: DateRange;
  /** The past days of the range, and today once it is practised, less the rest days taken. */
  dueDayCount: number;
  restDayCount: number;
  areas: (AreaShare & { goalSeconds: number })[];
  pieces: { piece: Piece; seconds: number; firstBpm?: number; lastBpm?: number }[];
  notes: { date: LocalDate; area?: Area; piece?: Piece; text: string }[];
}

export function buildLessonReport(
  data: PracticeData,
  range: DateRange,
  today: LocalDate,
  timeZone: string,
): LessonReport {
  const totals = sumRange(data.history, range);
  const days = listDaysByMonth(data.history, range)
    .flat()
    .sort((first, second) => first.epochDay - second.epochDay);

  const firstDay = toEpochDay(range.start);
  const lastDay = Math.min(
    toEpochDay(range.end),
    Math.max(toEpochDay(today) - 1, days.at(-1)?.epochDay ?? 0),
  );
  const practisedDays = new Set(days.map((day) => day.epochDay));
  const restDays = [...data.restDays].filter(
    (day) => day >= firstDay && day <= lastDay && !practisedDays.has(day),
  );
  const countDueDays = (startDay: number): number =>
    Math.max(0, lastDay - startDay + 1 - restDays.filter((day) => day >= startDay).length);

  /** A goal applies from the day that its area was added, or from a session logged before that. */
  function getGoalStartDay(area: Area): number {
    const createdDay = toEpochDay(toWallTime(area.createdAt, timeZone).date);
    const firstPractice = days.find((day) => sumAreaSeconds(data.areas, area.id, day.sessions) > 0);
    return Math.max(firstDay, Math.min(createdDay, firstPractice?.epochDay ?? createdDay));
  }

  const shares = listAreaShares(data.areas, totals);
  const unpractisedShares = data.areas.active
    .filter((area) => area.dailyGoalMinutes > 0 && !shares.some((share) => share.area === area))
    .filter((area) => getGoalStartDay(area) <= toEpochDay(range.end))
    .map((area) => ({ area, seconds: 0 }));

  return {
    ...totals,
    ...computeBars(data.history, range),
    range,
    dueDayCount: countDueDays(firstDay),
    restDayCount: restDays.length,
    areas: [...shares, ...unpractisedShares].map(({ area, seconds }) => ({
      area,
      seconds,
      goalSeconds:
        area && !area.archived
          ? area.dailyGoalMinutes * 60 * countDueDays(getGoalStartDay(area))
          : 0,
    })),
    pieces: [...groupByPiece(days)]
      .flatMap(([pieceId, { seconds, sessions }]) => {
        const tempos = sessions.flatMap((session) => session.tempoBpm ?? []);
        const piece = data.pieces.get(pieceId);
        return piece ? { piece, seconds, firstBpm: tempos[0], lastBpm: tempos.at(-1) } : [];
      })
      .sort((first, second) => second.seconds - first.seconds),
    notes: days
      .flatMap((day) => day.sessions)
      .filter((session) => session.notes !== '')
      .map(({ localDate, areaId, pieceId, notes }) => ({
        date: localDate,
        area: data.areas.byId.get(areaId),
        piece: data.pieces.get(pieceId ?? ''),
        text: notes,
      })),
  };
}
