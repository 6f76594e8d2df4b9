import { describe, expect, test } from 'vitest';

import {
  createPairedApps,
  createUnpairedApps,
  getOnlyStore,
  joinStore,
  listSessions,
  saveSession,
  SCALES,
  syncInOrder,
  TECHNIQUE,
} from '../../test';
import { getMemberAreas, sumAreaSeconds } from '../practice';
import {
  completeOnboarding,
  createArea,
  deleteArea,
  moveArea,
  updateArea,
  updateSettings,
} from '../repository';

const VIBRATO = { name: 'Vibrato', dailyGoalMinutes: 10, colour: '#111111' };

const getAreas = (app) => app.repository.getData().areas;

test('onboarding values are not pushed', async () => {
  const { server } = await createPairedApps();

  expect(getOnlyStore(server).records.size).toBe(0);
});

test('a device onboarded later in another language takes the customised default areas', async () => {
  const { phone, tablet } = await createUnpairedApps();
  await completeOnboarding(phone.repository, { language: 'en' });
  await updateArea(phone.repository, SCALES.id, { dailyGoalMinutes: 40 });
  tablet.clock.advanceSeconds(86_400);
  await completeOnboarding(tablet.repository, { language: 'ja' });
  await phone.sync.turnOn();
  await joinStore(tablet, phone);
  await syncInOrder(phone, tablet);

  for (const app of [phone, tablet]) {
    expect(getAreas(app).active.map((area) => area.dailyGoalMinutes)).toEqual([40, 15, 15, 15]);
  }
});

test('concurrent changes of theme and language both survive', async () => {
  const { phone, tablet } = await createPairedApps();
  await updateSettings(phone.repository, { theme: 'dark' });
  await updateSettings(tablet.repository, { language: 'de' });
  await syncInOrder(phone, tablet, phone);

  for (const { repository } of [phone, tablet]) {
    expect(repository.getData().settings).toMatchObject({ theme: 'dark', language: 'de' });
  }
});

test('a new order of areas reaches the other device', async () => {
  const { phone, tablet } = await createPairedApps();
  await moveArea(phone.repository, SCALES.id, 3);
  await moveArea(phone.repository, SCALES.id, 2);
  await syncInOrder(phone, tablet);

  expect(getAreas(tablet).active[2].id).toBe(SCALES.id);
});

test('moving an area offline does not undo an earlier edit of its neighbour', async () => {
  const { phone, tablet } = await createPairedApps();
  await updateArea(tablet.repository, TECHNIQUE.id, { dailyGoalMinutes: 25 });
  phone.clock.advanceSeconds(3600);
  await moveArea(phone.repository, SCALES.id, 1);
  await syncInOrder(tablet, phone, tablet);

  for (const app of [phone, tablet]) {
    expect(getAreas(app).byId.get(TECHNIQUE.id).dailyGoalMinutes).toBe(25);
  }
});

test.each([1, 2, 3])(
  'the later of two concurrent area orders wins atomically, with seed %d',
  async (seed) => {
    const { phone, tablet } = await createPairedApps(seed);
    const listAreaIds = (app) => getAreas(app).active.map(({ id }) => id);
    await moveArea(phone.repository, SCALES.id, 3);
    tablet.clock.advanceSeconds(3600);
    await moveArea(tablet.repository, TECHNIQUE.id, 2);
    const expected = listAreaIds(tablet);
    await syncInOrder(phone, tablet, phone);

    expect(listAreaIds(phone)).toEqual(expected);
  },
);

describe('areas of the same name', () => {
  async function createAppsWithDuplicateAreas() {
    const { phone, tablet } = await createPairedApps();
    await createArea(phone.repository, 'first', VIBRATO);
    tablet.clock.advanceSeconds(1);
    await createArea(tablet.repository, 'second', {
      name: 'vibrato',
      dailyGoalMinutes: 20,
      colour: '#222222',
    });
    await saveSession(phone, 'on-phone', { areaId: 'first' });
    await saveSession(tablet, 'on-tablet', { areaId: 'second' });
    await syncInOrder(phone, tablet, phone);
    return { phone, tablet };
  }

  test('show as one, with the values of the last edited', async () => {
    const { active, byId } = getAreas((await createAppsWithDuplicateAreas()).phone);

    expect(active.slice(4)).toMatchObject([{ dailyGoalMinutes: 20, colour: '#222222' }]);
    expect(byId.get('first')).toBe(byId.get('second'));
  });

  test('count their sessions together without rewriting them', async () => {
    const { phone } = await createAppsWithDuplicateAreas();
    const sessions = listSessions(phone.repository);

    expect(sumAreaSeconds(getAreas(phone), 'first', sessions)).toBe(1800);
    expect(sessions.map(({ areaId }) => areaId)).toEqual(['first', 'second']);
  });

  test('are archived together', async () => {
    const { phone, tablet } = await createAppsWithDuplicateAreas();
    await updateArea(phone.repository, 'first', { archived: true });
    await syncInOrder(phone, tablet);

    expect(getAreas(tablet).active).toHaveLength(4);
  });

  test('all take the displayed goal when they are moved', async () => {
    const { phone } = await createAppsWithDuplicateAreas();
    await moveArea(phone.repository, 'second', 0);

    const expected = { dailyGoalMinutes: 20, sortOrder: 0 };
    expect(getMemberAreas(getAreas(phone), 'first')).toMatchObject([expected, expected]);
  });

  test.each([
    ['Scales', 'en', 4],
    ['Scales', 'fr', 5],
    ['gammes', 'fr', 4],
    ['音階', 'ja', 4],
  ])('a custom %j in language %s gives %i areas', async (name, language, areaCount) => {
    const { phone } = await createUnpairedApps();
    await completeOnboarding(phone.repository, { language });
    await createArea(phone.repository, 'custom', { ...VIBRATO, name });

    expect(getAreas(phone).active).toHaveLength(areaCount);
  });
});

describe('a deleted area', () => {
  async function createAppsWithDeletedArea() {
    const apps = await createPairedApps();
    await createArea(apps.phone.repository, 'vibrato', VIBRATO);
    await syncInOrder(apps.phone, apps.tablet);
    await deleteArea(apps.phone.repository, 'vibrato');
    await apps.phone.sync.syncNow();
    return apps;
  }

  test('is removed from a device that has no session in it', async () => {
    const { tablet } = await createAppsWithDeletedArea();
    await tablet.sync.syncNow();

    expect(getAreas(tablet).byId.has('vibrato')).toBe(false);
  });

  test.each([0, 91])('comes back archived for a session synced %i days later', async (dayCount) => {
    const { server, serverClock, phone, tablet } = await createAppsWithDeletedArea();
    await saveSession(tablet, 'offline', { areaId: 'vibrato' });
    serverClock.advanceSeconds(dayCount * 86_400);
    server.purgeTombstones();
    await syncInOrder(tablet, phone);

    expect(getAreas(phone).archived).toMatchObject([VIBRATO]);
    expect(getAreas(tablet).archived).toMatchObject([VIBRATO]);
  });

  test('comes back archived as soon as a session is saved in it', async () => {
    const { tablet } = await createAppsWithDeletedArea();
    await tablet.sync.syncNow();
    await saveSession(tablet, 'timed', { areaId: 'vibrato' });

    expect(getAreas(tablet).archived).toMatchObject([VIBRATO]);
  });
});
