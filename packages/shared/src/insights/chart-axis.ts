export interface ChartAxis {
  unit: 'minutes' | 'hours';
  secondsPerUnit: number;
  /** Round values in `unit`, from 0 to at least the largest bar. */
  ticks: number[];
}

const MAX_SECTION_COUNT = 4;
const MAX_SECONDS_IN_MINUTES = 10 * 3600;

export function createChartAxis(maxSeconds: number): ChartAxis {
  const unit = maxSeconds > MAX_SECONDS_IN_MINUTES ? 'hours' : 'minutes';
  const secondsPerUnit = unit === 'hours' ? 3600 : 60;
  return { unit, secondsPerUnit, ticks: createTicks(maxSeconds / secondsPerUnit) };
}

export function createTicks(largestValue: number): number[] {
  const maxValue = Math.max(largestValue, MAX_SECTION_COUNT);
  const minStep = maxValue / MAX_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 3, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.ceil(maxValue / step) + 1 }, (_, index) => index * step);
}
