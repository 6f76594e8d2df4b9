import { expect, test } from 'vitest';

import { createSessionInput, launchApp, SCALES } from '../../test';
import { canDeleteArea, createArea, deleteArea, moveArea } from './area-commands';
import { saveSessions } from './session-commands';

async function createRepositoryWithVibrato() {
  const { repository } = await launchApp();
  await createArea(repository, 'vibrato', {
    name: 'Vibrato',
    dailyGoalMinutes: 10,
    colour: '#112233',
  });
  return repository;
}

function listActiveNames(repository) {
  return repository.getData().areas.active.map((area) => area.name);
}

test('a new area goes to the end', async () => {
  expect(listActiveNames(await createRepositoryWithVibrato()).at(-1)).toBe('Vibrato');
});

test('a moved area takes the target index', async () => {
  const repository = await createRepositoryWithVibrato();
  await moveArea(repository, 'vibrato', 1);

  expect(listActiveNames(repository)).toEqual([
    'Scales',
    'Vibrato',
    'Technique',
    'Repertoire',
    'Sight Reading',
  ]);
});

test('an unused custom area can be deleted', async () => {
  const repository = await createRepositoryWithVibrato();
  await deleteArea(repository, 'vibrato');

  expect(repository.getData().areas.byId.has('vibrato')).toBe(false);
});

test('an area with sessions is archived instead of deleted', async () => {
  const repository = await createRepositoryWithVibrato();
  await saveSessions(repository, [createSessionInput('2026-03-01', { areaId: 'vibrato' })]);
  await deleteArea(repository, 'vibrato');

  expect(repository.getData().areas.archived).toMatchObject([{ id: 'vibrato' }]);
});

test('a default area cannot be deleted', async () => {
  const { repository } = await launchApp();

  expect(canDeleteArea(repository.getData(), SCALES.id)).toBe(false);
});
