import { mapInTimeSlices } from '../async';
import { listMonths, memoizeByMonth, type PracticeHistory } from '../practice';
import { foldText, type Session } from '../records';
import type { PracticeData } from '../repository';

export interface JournalQuery {
  text: string;
  areaId: string | null;
  pieceId: string | null;
}

interface MonthIndex {
  /** Newest first. */
  sessions: Session[];
  /** The folded notes of `sessions`, one per line. */
  notesText: string;
}

const getMonthIndex = memoizeByMonth((days): MonthIndex => {
  const sessions = days.flatMap((day) => day.sessions).reverse();
  return {
    sessions,
    notesText: foldText(sessions.map(({ notes }) => notes.replaceAll('\n', ' ')).join('\n')),
  };
});

/** Indexes every month ahead of the first keystroke, without blocking the thread. */
export async function prepareSearch(history: PracticeHistory): Promise<void> {
  await mapInTimeSlices([...history.values()], getMonthIndex);
}

/** Returns the newest `limit` sessions in whose notes or piece every word of the query occurs. */
export function searchSessions(
  { history, areas, pieces }: PracticeData,
  query: JournalQuery,
  limit: number,
): Session[] {
  const pieceTexts = [...pieces.values()].map(({ id, title, composer }) => ({
    id,
    text: foldText(`${title} ${composer}`),
  }));
  const terms = (foldText(query.text).match(/\S+/g) ?? []).map((word) => ({
    word,
    pieceIds: pieceTexts.filter(({ text }) => text.includes(word)).map(({ id }) => id),
  }));

  const isMatch = (session: Session, notes = ''): boolean =>
    (query.areaId === null || areas.byId.get(session.areaId)?.id === query.areaId) &&
    (query.pieceId === null || session.pieceId === query.pieceId) &&
    terms.every(
      ({ word, pieceIds }) => notes.includes(word) || pieceIds.includes(session.pieceId ?? ''),
    );

  let matches: Session[] = [];
  for (const month of listMonths(history).reverse()) {
    const { sessions, notesText } = getMonthIndex(history.get(month) ?? []);
    // One scan of the month's text rules most months out.
    if (terms.every(({ word, pieceIds }) => pieceIds.length > 0 || notesText.includes(word))) {
      const notes = notesText.split('\n');
      matches = matches.concat(sessions.filter((session, index) => isMatch(session, notes[index])));
    }
    if (matches.length >= limit) {
      break;
    }
  }
  return matches.slice(0, limit);
}
