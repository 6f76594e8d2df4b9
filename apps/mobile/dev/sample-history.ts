import { getToday, type LocalDate, shiftDate, toInstant, toTimestamp } from '@upbow/shared/dates';
import type { Clock, KeyValueStorage } from '@upbow/shared/device';
import {
  DEFAULT_AREAS,
  type PieceFields,
  type SessionInput,
  type Settings,
} from '@upbow/shared/records';
import { completeOnboarding, Repository, savePiece, saveSessions } from '@upbow/shared/repository';
import { SeededRandom } from '@upbow/shared/test';

export interface SampleOptions {
  dayCount: number;
  /** Gives every day exactly this many sessions. Without it, days vary and some are missed. */
  sessionsPerDay?: number;
  settings?: Partial<Settings>;
}

const CURRENT_STREAK_LENGTH = 13;

/** In the order of `DEFAULT_AREAS`. */
const NOTES_BY_AREA = [
  [
    'G major, three octaves, four to a bow',
    'Thirds and sixths, slowly',
    'B flat arpeggios with a drone',
  ],
  [
    'Kreutzer 2 with bowing variations',
    'Shifts to fifth position, lighter thumb',
    'Spiccato near the balance point',
  ],
  [
    'Cadenza from memory',
    'Second page: intonation in the double stops',
    'Played through without stopping',
  ],
  ['Two Telemann duets', 'Second violin part for Thursday', 'Mazas, one new study'],
];

const PIECES: PieceFields[] = [
  { title: 'Concerto in G minor', composer: 'Bruch', status: 'polishing', targetBpm: 112 },
  { title: 'Partita No. 2, Giga', composer: 'J. S. Bach', status: 'learning', targetBpm: 72 },
  { title: 'Don Juan, first page', composer: 'R. Strauss', status: 'ready', targetBpm: 84 },
];

/** Tempos rise towards each piece's target as `daysAgo` falls. */
function addPiece(session: SessionInput, daysAgo: number, random: SeededRandom): SessionInput {
  if (session.areaId !== DEFAULT_AREAS.find(({ nameKey }) => nameKey === 'repertoire')?.id) {
    return session;
  }
  const pieceIndex = random.createInteger(0, PIECES.length - 1);
  const targetFraction = 0.55 + 0.4 * Math.exp(-daysAgo / 200);
  const tempoBpm =
    Math.round((PIECES[pieceIndex]?.targetBpm ?? 0) * targetFraction) + random.createInteger(-2, 2);
  return { ...session, pieceId: `piece-${pieceIndex}`, tempoBpm };
}

function getSessionCount(daysAgo: number, random: SeededRandom): number {
  if (daysAgo === 0) {
    return 2;
  }
  const isMissed =
    daysAgo === CURRENT_STREAK_LENGTH ||
    (daysAgo > CURRENT_STREAK_LENGTH && random.createFraction() < 0.14);
  return isMissed ? 0 : random.createInteger(1, 4);
}

function createDaySessions(
  date: LocalDate,
  sessionCount: number,
  clock: Clock,
  random: SeededRandom,
): SessionInput[] {
  let startTime = toInstant({ date, time: '07:30' }, clock.getTimeZone());
  return Array.from({ length: sessionCount }, (_, index) => {
    const areaIndex = index % DEFAULT_AREAS.length;
    const durationSeconds = random.createInteger(9 * 60, 26 * 60);
    const startedAt = toTimestamp(startTime);
    startTime += (durationSeconds + random.createInteger(60, 600)) * 1000;
    return {
      id: random.createUuid(),
      areaId: DEFAULT_AREAS[areaIndex]?.id ?? '',
      localDate: date,
      startedAt,
      durationSeconds,
      notes: random.pickItem(NOTES_BY_AREA[areaIndex] ?? []),
      source: 'timer',
    };
  });
}

/** Writes a reproducible history that ends today, through the app's own repository. */
export async function writeSampleHistory(
  storage: KeyValueStorage,
  clock: Clock,
  options: SampleOptions,
): Promise<void> {
  const random = new SeededRandom(1);
  const repository = new Repository({ storage, clock, random, onReadFault: () => undefined });
  await repository.load();
  await completeOnboarding(repository, options.settings ?? {});
  await Promise.all(PIECES.map((piece, index) => savePiece(repository, `piece-${index}`, piece)));

  const today = getToday(clock);
  const sessions = Array.from({ length: options.dayCount }, (_, daysAgo) => {
    const sessionCount = options.sessionsPerDay ?? getSessionCount(daysAgo, random);
    return createDaySessions(shiftDate(today, -daysAgo), sessionCount, clock, random).map(
      (session) => addPiece(session, daysAgo, random),
    );
  });
  await saveSessions(repository, sessions.flat());
}
