import type { LocalDate } from '../dates';
import { listMonths, memoizeByMonth, type PracticeHistory } from '../practice';
import type { Piece, Session } from '../records';

export interface TempoPoint {
  date: LocalDate;
  bpm: number;
}

interface PieceMonth {
  seconds: number;
  sessions: Session[];
  /** The last tempo of each day. */
  tempos: TempoPoint[];
}

export interface PieceSummary {
  piece: Piece;
  seconds: number;
  sessionCount: number;
  lastPlayed: LocalDate | undefined;
  lastBpm: number | undefined;
}

export const groupByPiece = memoizeByMonth((days): Map<string, PieceMonth> => {
  const monthsByPiece = new Map<string, PieceMonth>();
  for (const session of days.flatMap((day) => day.sessions)) {
    if (session.pieceId) {
      const month = monthsByPiece.get(session.pieceId) ?? { seconds: 0, sessions: [], tempos: [] };
      addSession(month, session);
      monthsByPiece.set(session.pieceId, month);
    }
  }
  return monthsByPiece;
});

function addSession(month: PieceMonth, session: Session): void {
  month.seconds += session.durationSeconds;
  month.sessions.push(session);
  if (session.tempoBpm) {
    if (month.tempos.at(-1)?.date === session.localDate) {
      month.tempos.pop();
    }
    month.tempos.push({ date: session.localDate, bpm: session.tempoBpm });
  }
}

/** Returns the months in which the piece was played, oldest first. */
function listPieceMonths(history: PracticeHistory, pieceId: string): PieceMonth[] {
  return listMonths(history).flatMap(
    (month) => groupByPiece(history.get(month) ?? []).get(pieceId) ?? [],
  );
}

export function summarizePiece(history: PracticeHistory, piece: Piece): PieceSummary {
  const months = listPieceMonths(history, piece.id);
  return {
    piece,
    seconds: months.reduce((total, month) => total + month.seconds, 0),
    sessionCount: months.reduce((total, month) => total + month.sessions.length, 0),
    lastPlayed: months.at(-1)?.sessions.at(-1)?.localDate,
    lastBpm: months.flatMap((month) => month.tempos.at(-1) ?? []).at(-1)?.bpm,
  };
}

/** Pieces that were never played come first. */
export function listPiecesByNeglect(
  history: PracticeHistory,
  pieces: ReadonlyMap<string, Piece>,
): PieceSummary[] {
  const getSortKey = ({ lastPlayed = '0', piece }: PieceSummary): string =>
    `${lastPlayed} ${piece.createdAt} ${piece.id}`;
  return [...pieces.values()]
    .map((piece) => summarizePiece(history, piece))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Returns the newest `count` sessions of a piece, newest first. */
export function listRecentPieceSessions(
  history: PracticeHistory,
  pieceId: string,
  count: number,
): Session[] {
  // Every listed month has a session, so `count` months are enough.
  return listPieceMonths(history, pieceId)
    .slice(-count)
    .flatMap((month) => month.sessions)
    .slice(-count)
    .reverse();
}

/** Returns at most `maxCount` evenly spread points, always with the first and the last. */
export function sampleTempoHistory(
  history: PracticeHistory,
  pieceId: string,
  maxCount: number,
): TempoPoint[] {
  const points = listPieceMonths(history, pieceId).flatMap((month) => month.tempos);
  const stride = Math.max(1, (points.length - 1) / (maxCount - 1));
  return Array.from({ length: maxCount }).flatMap(
    (_, index) => points[Math.round(index * stride)] ?? [],
  );
}
