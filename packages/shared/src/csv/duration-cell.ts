import { MINUTES_UNIT } from '../records';
import { normalizeCell } from './text';

/** The units that a cell or a header can name, from the largest to the smallest. */
export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

type NamedUnit = (typeof DURATION_UNITS)[number];

/** A spreadsheet stores a duration as a fraction of a day, and exports that if it is unformatted. */
export type DurationUnit = NamedUnit | 'days';

/** The notations that carry no unit: "1.5" is decimal and "1:30" is sexagesimal. */
export type Notation = 'decimal' | 'sexagesimal';

export type DurationCell =
  { notation: 'explicit'; seconds: number } | { notation: Notation; amount: number };

const MAX_CELL_LENGTH = 40;
const SECONDS_PER_UNIT = { days: 86_400, hours: 3600, minutes: 60, seconds: 1 };
const UNIT_PATTERNS = {
  hours: /^(hh?|hrs?|hours?|std|stunden?|heures?|horas?|時間)$/,
  minutes: new RegExp(`^(${MINUTES_UNIT.source})$`),
  seconds: /^(ss?|secs?|seconde?s?|sek|sekunden?|seg|segundos?|秒数?)$/,
};
const TERM_PATTERN = /(\d+(?:\.\d+)?) ?([^\d .]*)\.? ?/g;

export function findUnit(foldedWord: string): NamedUnit | undefined {
  return DURATION_UNITS.find((unit) => UNIT_PATTERNS[unit].test(foldedWord));
}

export function toSeconds(amount: number, unit: DurationUnit): number {
  return Math.round(amount * SECONDS_PER_UNIT[unit]);
}

/** Sums terms of decreasing units. A term without a unit, as in "1h30", takes the next one. */
function parseTerms(text: string): DurationCell | null {
  if (text === '' || text.replace(TERM_PATTERN, '') !== '') {
    return null;
  }
  let seconds = 0;
  let nextUnitIndex = 0;
  for (const [, amount, word] of text.matchAll(TERM_PATTERN)) {
    const impliedUnit = nextUnitIndex > 0 ? DURATION_UNITS[nextUnitIndex] : undefined;
    const unit = word ? findUnit(word) : impliedUnit;
    if (!unit || DURATION_UNITS.indexOf(unit) < nextUnitIndex) {
      return null;
    }
    seconds += toSeconds(Number(amount), unit);
    nextUnitIndex = DURATION_UNITS.indexOf(unit) + 1;
  }
  return { notation: 'explicit', seconds };
}

export function parseDurationCell(cell: string): DurationCell | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = normalizeCell(cell).replace(/,/g, '.');
  if (/^\d*\.?\d+(e[+-]\d\d?)?$/.test(text)) {
    return { notation: 'decimal', amount: Number(text) };
  }
  const clock = /^(\d+):([0-5]?\d)(?::([0-5]?\d(?:\.\d+)?))? ?([a-z]*)$/.exec(text);
  if (!clock) {
    return parseTerms(text);
  }
  const [, first, second, third, word] = clock;
  const amount = Number(first) + Number(second) / 60 + Number(third ?? 0) / 3600;
  if (!third && !word) {
    return { notation: 'sexagesimal', amount };
  }
  const unit = word ? findUnit(word) : 'hours';
  return unit ? { notation: 'explicit', seconds: toSeconds(amount, third ? 'hours' : unit) } : null;
}
