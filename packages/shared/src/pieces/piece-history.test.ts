import { expect, test } from 'vitest';

import { createSessionInput, launchApp } from '../../test';
import { listDates } from '../dates';
import { savePiece, saveSessions } from '../repository';
import { listPiecesByNeglect, sampleTempoHistory, summarizePiece } from './piece-history';

async function createData(sessions) {
  const { repository } = await launchApp();
  for (const id of ['concerto', 'partita', 'excerpt']) {
    await savePiece(repository, id, {
      title: id,
      composer: '',
      status: 'learning',
      targetBpm: null,
    });
  }
  await saveSessions(repository, sessions);
  return repository.getData();
}

test('a summary spans months and keeps the last tempo that was given', async () => {
  const { history, pieces } = await createData([
    createSessionInput('2026-01-30', { pieceId: 'concerto', tempoBpm: 72 }),
    createSessionInput('2026-03-01', { pieceId: 'concerto' }),
    createSessionInput('2026-03-02', { pieceId: 'partita', tempoBpm: 100 }),
  ]);

  expect(summarizePiece(history, pieces.get('concerto'))).toMatchObject({
    seconds: 1800,
    sessionCount: 2,
    lastPlayed: '2026-03-01',
    lastBpm: 72,
  });
});

test('the longest-neglected piece comes first', async () => {
  const { history, pieces } = await createData([
    createSessionInput('2026-03-01', { pieceId: 'concerto' }),
    createSessionInput('2026-02-01', { pieceId: 'partita' }),
  ]);

  expect(listPiecesByNeglect(history, pieces).map(({ piece }) => piece.id)).toEqual([
    'excerpt',
    'partita',
    'concerto',
  ]);
});

test('a sampled tempo history keeps both ends', async () => {
  const { history } = await createData(
    listDates('2026-01-01', 41).map((date, index) =>
      createSessionInput(date, { pieceId: 'concerto', tempoBpm: 60 + index }),
    ),
  );

  expect(sampleTempoHistory(history, 'concerto', 3).map(({ bpm }) => bpm)).toEqual([60, 80, 100]);
});
