import { describe, expect, test } from 'vitest';

import { createPairedApps, getStreaks, logDays, saveSession, syncInOrder } from '../../test';
import { deletePiece, deleteSession, restoreSession, savePiece, setRestDay } from '../repository';

const PARTITA = { title: 'Partita', composer: 'Bach', status: 'polishing', targetBpm: 88 };

const listPieces = (app) => [...app.repository.getData().pieces.values()];

async function createAppsWithPiece() {
  const apps = await createPairedApps();
  await savePiece(apps.phone.repository, 'partita', PARTITA);
  await syncInOrder(apps.phone, apps.tablet);
  return apps;
}

test('a piece reaches a paired device', async () => {
  expect(listPieces((await createAppsWithPiece()).tablet)).toMatchObject([PARTITA]);
});

describe('a deleted piece', () => {
  async function createAppsWithDeletedPiece() {
    const apps = await createAppsWithPiece();
    await deletePiece(apps.phone.repository, listPieces(apps.phone)[0]);
    await apps.phone.sync.syncNow();
    return apps;
  }

  test('is removed from a device that has not played it', async () => {
    const { tablet } = await createAppsWithDeletedPiece();
    await tablet.sync.syncNow();

    expect(listPieces(tablet)).toEqual([]);
  });

  test.each([0, 91])('comes back for a session synced %i days later', async (dayCount) => {
    const { server, serverClock, phone, tablet } = await createAppsWithDeletedPiece();
    await saveSession(tablet, 'offline', { pieceId: 'partita' });
    serverClock.advanceSeconds(dayCount * 86_400);
    server.purgeTombstones();
    await syncInOrder(tablet, phone);

    expect([phone, tablet].map(listPieces)).toMatchObject([[PARTITA], [PARTITA]]);
  });

  test('comes back as soon as a session is saved with it', async () => {
    const { phone } = await createAppsWithDeletedPiece();
    await saveSession(phone, 'timed', { pieceId: 'partita' });

    expect(listPieces(phone)).toMatchObject([PARTITA]);
  });

  test('comes back when the deletion of its session is undone', async () => {
    const { phone } = await createAppsWithPiece();
    const session = await saveSession(phone, 'played', { pieceId: 'partita' });
    await deleteSession(phone.repository, session);
    await deletePiece(phone.repository, listPieces(phone)[0]);
    await restoreSession(phone.repository, session);

    expect(listPieces(phone)).toMatchObject([PARTITA]);
  });
});

describe('a rest day', () => {
  test('bridges the streak on a paired device', async () => {
    const { phone, tablet } = await createPairedApps();
    await logDays(tablet.repository, '2026-02-27', 2);
    await setRestDay(phone.repository, '2026-03-01', true);
    await syncInOrder(phone, tablet);

    expect(getStreaks(tablet.repository).current).toBe(2);
  });

  test('that two devices marked is removed by one of them', async () => {
    const { phone, tablet } = await createPairedApps();
    await setRestDay(phone.repository, '2026-03-01', true);
    await setRestDay(tablet.repository, '2026-03-01', true);
    await syncInOrder(phone, tablet);
    await setRestDay(tablet.repository, '2026-03-01', false);
    await syncInOrder(tablet, phone);

    expect(phone.repository.getData().restDays.size).toBe(0);
  });
});
