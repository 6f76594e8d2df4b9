import { describe, expect, it } from 'vitest';

import {
  createSession,
  createSessionInput,
  launchApp,
  listSessions,
  logDays,
} from '../../test/fixtures';
import { listDates } from '../dates';
import { isNewerRevision } from '../records';
import { deleteSession, restoreSession, saveSessions } from './session-commands';

async function launchWithSession(overrides = {}) {
  const app = await launchApp();
  const session = createSession('2026-03-01', { notes: 'G major', ...overrides });
  await app.repository.records.write(() => ({ upserts: [session] }));
  return { ...app, session };
}

describe('saveSessions', () => {
  it('stores notes exactly as typed', async () => {
    const app = await launchApp();
    const notes = ' 🎻 音階\r\n<b>=1+1 "\\ ';

    await saveSessions(app.repository, [createSessionInput('2026-03-02', { notes })]);

    expect(listSessions((await launchApp(app)).repository)).toMatchObject([{ notes }]);
  });

  it('loses none of several concurrent saves to one page', async () => {
    const app = await launchApp();

    await Promise.all(listDates('2026-02-01', 10).map((date) => logDays(app.repository, date)));

    expect(listSessions((await launchApp(app)).repository)).toHaveLength(10);
  });

  it('moves a session to another month in one write', async () => {
    const app = await launchWithSession();
    app.storage.remainingWriteCount = 1;

    await saveSessions(app.repository, [{ ...app.session, localDate: '2026-02-28' }]);

    expect([...app.repository.getData().history.keys()]).toEqual(['2026-02']);
    expect(listSessions((await launchApp(app)).repository)).toMatchObject([
      { localDate: '2026-02-28' },
    ]);
  });

  it.each([{ durationSeconds: 59 }, { durationSeconds: 36_001 }, { localDate: '2026-02-30' }])(
    'stores nothing from a batch that contains %j',
    async (overrides) => {
      const { repository, storage } = await launchApp();
      const inputs = [
        createSessionInput('2026-03-01'),
        createSessionInput('2026-03-02', overrides),
      ];

      await expect(saveSessions(repository, inputs)).rejects.toThrow('does not satisfy the schema');

      expect(storage.writes).toEqual([]);
    },
  );

  it('orders two edits that are made in one millisecond', async () => {
    const { repository, session } = await launchWithSession();

    await saveSessions(repository, [{ ...session, notes: 'First' }]);
    const [first] = listSessions(repository);
    await saveSessions(repository, [{ ...session, notes: 'Second' }]);
    const [second] = listSessions(repository);

    expect([first.updatedAt, second.updatedAt]).toEqual([
      '2026-03-02T09:00:00.000Z',
      '2026-03-02T09:00:00.001Z',
    ]);
    expect(second.rev).not.toBe(first.rev);
  });

  it('stores an edit and its queued mark in one write', async () => {
    const app = await launchWithSession({ syncedAt: '2026-03-01T09:00:00.000Z' });
    app.storage.remainingWriteCount = 1;

    await saveSessions(app.repository, [{ ...app.session, notes: 'Edited' }]);

    expect(listSessions((await launchApp(app)).repository)).toMatchObject([
      { notes: 'Edited', syncedAt: null },
    ]);
  });

  it('keeps createdAt on an edit', async () => {
    const { repository, session } = await launchWithSession();

    await saveSessions(repository, [createSessionInput('2026-03-02', { id: session.id })]);

    expect(listSessions(repository)).toMatchObject([{ createdAt: session.createdAt }]);
  });
});

describe('deleteSession', () => {
  it('leaves a tombstone without the notes', async () => {
    const app = await launchWithSession();

    await deleteSession(app.repository, app.session);

    const { repository } = await launchApp(app);
    expect(repository.findRecord('session', app.session.id)).toMatchObject({
      deleted: true,
      notes: '',
    });
    expect(listSessions(repository)).toEqual([]);
  });

  it('supersedes a revision from a clock that is a year fast', async () => {
    const { repository, session } = await launchWithSession({
      updatedAt: '2027-03-02T09:00:00.000Z',
    });

    await deleteSession(repository, session);

    expect(isNewerRevision(repository.findRecord('session', session.id), session)).toBe(true);
  });

  it('is undone by a newer revision that has the notes', async () => {
    const { repository, session } = await launchWithSession();
    await deleteSession(repository, session);
    const tombstone = repository.findRecord('session', session.id);

    await restoreSession(repository, session);

    const [restored] = listSessions(repository);
    expect(restored.notes).toBe('G major');
    expect(isNewerRevision(restored, tombstone)).toBe(true);
  });
});
