import type { PracticeDay } from './history';

type MonthFunction<Result> = (days: readonly PracticeDay[]) => Result;

/** A month's array keeps its identity until that month changes, so it serves as the cache key. */
export function memoizeByMonth<Result>(compute: MonthFunction<Result>): MonthFunction<Result> {
  const resultsByDays = new WeakMap<readonly PracticeDay[], Result>();
  return (days) => {
    const result = resultsByDays.get(days) ?? compute(days);
    resultsByDays.set(days, result);
    return result;
  };
}
