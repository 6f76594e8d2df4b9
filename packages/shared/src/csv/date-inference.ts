import { countDaysBetween } from '../dates';
import { DATE_ORDERS, type DateCell, type DateOrder } from './date-cell';
import { parseMetadata } from './export-format';
import type { ParsedRow } from './parsed-row';
import type { Inference } from './practice-log';

function countSpannedDays(dates: readonly DateCell[], order: DateOrder): number {
  const sortedDates = dates.map((date) => date[order]).sort();
  return countDaysBetween(sortedDates[0] ?? '', sortedDates.at(-1) ?? '');
}

/** A spreadsheet can reformat the dates of Upbow's export, but not the one in its metadata. */
function findExportedOrder({ date, text }: ParsedRow): DateOrder | undefined {
  const metadata = parseMetadata(text.metadata);
  return DATE_ORDERS.find((order) => metadata && date?.[order] === metadata.localDate);
}

/** One date such as 14/03 settles the order of the whole file. */
export function inferDateOrder(rows: readonly ParsedRow[]): Inference<DateOrder> {
  const ambiguousRow = rows.find(({ date }) => date?.dayFirst !== date?.monthFirst);
  const exportedOrder = ambiguousRow && findExportedOrder(ambiguousRow);
  const dates = rows.flatMap((row) => row.date ?? []).filter((date) => !date.needsYearFirst);
  const provenOrders = new Set(dates.flatMap((date) => date.provenOrder ?? []));
  const [value = 'dayFirst'] = provenOrders;
  const example = ambiguousRow?.date ?? dates.find((date) => date.yearFirst !== date.dayFirst);
  if (exportedOrder || !example) {
    return { value: exportedOrder ?? value };
  }

  const { text, dayFirst, monthFirst, yearFirst } = example;
  const question = { kind: 'dateOrder', example: text, dayFirst, monthFirst } as const;
  // Read with the year last, 26-03-02 and 26-03-03 would be a year apart.
  const yearLastDayCount = Math.min(
    countSpannedDays(dates, 'dayFirst'),
    countSpannedDays(dates, 'monthFirst'),
  );
  if (countSpannedDays(dates, 'yearFirst') < yearLastDayCount) {
    return { value: 'yearFirst', question: { ...question, yearFirst } };
  }
  // Dots are the separator of day-first locales only.
  const isSettled = provenOrders.size === 1 || (provenOrders.size === 0 && text.includes('.'));
  return !ambiguousRow || isSettled ? { value } : { value, question };
}
