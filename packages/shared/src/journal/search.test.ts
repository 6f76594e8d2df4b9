import { expect, test } from 'vitest';

import { createSessionInput, launchApp, TECHNIQUE } from '../../test';
import { savePiece, saveSessions } from '../repository';
import { searchSessions } from './search';

async function searchIds(query, limit = 10) {
  const { repository } = await launchApp();
  await savePiece(repository, 'romance', {
    title: 'Romance',
    composer: 'Dvořák',
    status: 'ready',
    targetBpm: null,
  });
  await saveSessions(repository, [
    createSessionInput('2026-01-05', { id: 'french', notes: 'Étude n° 2\npar cœur' }),
    createSessionInput('2026-01-06', {
      id: 'japanese',
      notes: 'ボウイングと音階',
      areaId: TECHNIQUE.id,
    }),
    createSessionInput('2026-03-01', { id: 'piece', notes: 'Schluß', pieceId: 'romance' }),
  ]);
  return searchSessions(
    repository.getData(),
    { text: '', areaId: null, pieceId: null, ...query },
    limit,
  ).map(({ id }) => id);
}

test('an empty query lists sessions newest first, up to the limit', async () => {
  expect(await searchIds({}, 2)).toEqual(['piece', 'japanese']);
});

test.each([
  ['ETUDE', 'french'],
  ['ｅｔｕｄｅ', 'french'],
  ['coeur etude', 'french'],
  ['ﾎﾞｳｲﾝｸﾞ', 'japanese'],
  ['音階', 'japanese'],
  ['dvorak schluss', 'piece'],
])('"%s" finds the session "%s"', async (text, expectedId) => {
  expect(await searchIds({ text })).toEqual([expectedId]);
});

test('words from two different sessions match neither', async () => {
  expect(await searchIds({ text: 'etude 音階' })).toEqual([]);
});

test('the area filter narrows the list', async () => {
  expect(await searchIds({ areaId: TECHNIQUE.id })).toEqual(['japanese']);
});

test('the piece filter narrows the list', async () => {
  expect(await searchIds({ pieceId: 'romance' })).toEqual(['piece']);
});
