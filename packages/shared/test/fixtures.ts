import { getToday, listDates, type LocalDate } from '../src/dates';
import { listMonths } from '../src/practice';
import { type Area, DEFAULT_AREAS, type Session, type SessionInput } from '../src/records';
import { completeOnboarding, getKnownStreaks, Repository, saveSessions } from '../src/repository';
import type { ReadFault } from '../src/storage';
import { PracticeTimer } from '../src/timer';
import { FakeClock } from './fakes/fake-clock';
import { MemoryStorage } from './fakes/memory-storage';
import { SeededRandom } from './fakes/seeded-random';

export const [SCALES, TECHNIQUE] = DEFAULT_AREAS as [Area, Area];

const sessionIdSource = new SeededRandom(2);

export function createTestDevice(now = '2026-03-02T10:00+01:00', timeZone?: string) {
  return {
    storage: new MemoryStorage(),
    clock: new FakeClock(now, timeZone),
    random: new SeededRandom(1),
  };
}

/** Loads the stores as a cold start does. Pass an earlier result to simulate a restart. */
export async function launchApp({ storage, clock, random } = createTestDevice()) {
  const faults: ReadFault[] = [];
  const onReadFault = (fault: ReadFault) => faults.push(fault);
  const repository = new Repository({ storage, clock, random, onReadFault });
  const timer = new PracticeTimer(repository, { storage, random, onReadFault });
  await repository.load();
  await timer.load();
  return { storage, clock, random, faults, repository, timer };
}

export function createSessionInput(
  localDate: LocalDate,
  overrides: Partial<SessionInput> = {},
): SessionInput {
  return {
    id: sessionIdSource.createUuid(),
    areaId: SCALES.id,
    startedAt: `${localDate}T08:00:00.000Z`,
    localDate,
    durationSeconds: 900,
    notes: '',
    source: 'manual',
    ...overrides,
  };
}

export function createSession(localDate: LocalDate, overrides: Partial<Session> = {}): Session {
  const input = createSessionInput(localDate);
  return {
    ...input,
    kind: 'session',
    createdAt: input.startedAt,
    updatedAt: input.startedAt,
    rev: 'a',
    deleted: false,
    syncedAt: null,
    ...overrides,
  };
}

/** Returns eight sessions a day, which is 29,200 in ten years. */
export function createHistory(dayCount: number, notes = '') {
  return listDates('2016-03-01', dayCount).flatMap((date) =>
    Array.from({ length: 8 }, () => createSession(date, { notes })),
  );
}

/** Saves one 15-minute session on each of `dayCount` consecutive dates. */
export function logDays(repository: Repository, firstDate: LocalDate, dayCount = 1) {
  const inputs = listDates(firstDate, dayCount).map((date) => createSessionInput(date));
  return saveSessions(repository, inputs);
}

export type Seed = (app: Awaited<ReturnType<typeof launchApp>>) => Promise<unknown>;

/** Returns the storage of a device that has finished onboarding and then run `seed`. */
export async function createSeededStorage(now: string, seed?: Seed) {
  const app = await launchApp(createTestDevice(now));
  await completeOnboarding(app.repository, {});
  await seed?.(app);
  return app.storage;
}

export function listSessions(repository: Repository) {
  const { history } = repository.getData();
  return listMonths(history)
    .flatMap((month) => history.get(month) ?? [])
    .flatMap((day) => day.sessions);
}

export function getStreaks(repository: Repository) {
  return getKnownStreaks(repository.getData(), getToday(repository.clock));
}

/** Saves one session of the given minutes on each date. */
export function logMinutes(repository: Repository, minutesByDate: Record<LocalDate, number>) {
  const inputs = Object.entries(minutesByDate).map(([date, minutes]) =>
    createSessionInput(date, { durationSeconds: minutes * 60 }),
  );
  return saveSessions(repository, inputs);
}
