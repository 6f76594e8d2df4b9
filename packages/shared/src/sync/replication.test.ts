import { expect, test } from 'vitest';

import {
  createPairedApps,
  dropResponse,
  FakeReminderScheduler,
  getOnlyStore,
  interceptRequest,
  launchSyncApp,
  listSessionIds,
  listSessions,
  logDays,
  runBeforeResponse,
  saveSession,
  syncInOrder,
} from '../../test';
import { DEFAULT_REMINDER, ReminderService } from '../reminders';
import { deleteSession } from '../repository';

test('a session logged offline reaches a device that has synced a later one', async () => {
  const { phone, tablet } = await createPairedApps();
  await saveSession(phone, 'earlier');
  tablet.clock.advanceSeconds(3600);
  await saveSession(tablet, 'later');
  await syncInOrder(tablet, phone, tablet);

  expect(listSessionIds(tablet)).toEqual(['earlier', 'later']);
});

test('a push that commits during a pull arrives with the next pull', async () => {
  const { phone, tablet } = await createPairedApps();
  await saveSession(phone, 'concurrent');
  await saveSession(tablet, 'own');
  runBeforeResponse(tablet, '/sync/pull', () => phone.sync.syncNow());
  await syncInOrder(tablet, tablet);

  expect(listSessionIds(tablet)).toEqual(['concurrent', 'own']);
});

test('a page that ends among equal timestamps skips no record', async () => {
  const { phone, tablet } = await createPairedApps();
  await logDays(phone.repository, '2024-01-01', 501);
  await syncInOrder(phone, tablet);

  expect(listSessionIds(tablet)).toHaveLength(501);
});

test('two edits in one millisecond resolve to the greater rev on both devices', async () => {
  const { phone, tablet } = await createPairedApps();
  const first = await saveSession(phone, 'shared', { notes: 'Phone' });
  const second = await saveSession(tablet, 'shared', { notes: 'Tablet' });
  await syncInOrder(phone, tablet, phone);

  const { notes } = first.rev > second.rev ? first : second;
  expect(first.updatedAt).toBe(second.updatedAt);
  expect(listSessions(phone.repository)).toMatchObject([{ notes }]);
  expect(listSessions(tablet.repository)).toMatchObject([{ notes }]);
});

test('a record from a clock that is a year fast can be deleted', async () => {
  const { phone, tablet } = await createPairedApps();
  phone.clock.setTime('2027-03-02T10:00Z');
  const session = await saveSession(phone, 'future');
  await syncInOrder(phone, tablet);
  await deleteSession(tablet.repository, session);
  await syncInOrder(tablet, phone);

  expect(listSessionIds(phone)).toEqual([]);
});

test.each(['/sync/push', '/sync/pull'])('an edit during %s is sent too', async (path) => {
  const { phone, tablet } = await createPairedApps();
  await saveSession(phone, 'edited', { notes: 'First' });
  runBeforeResponse(phone, path, () => saveSession(phone, 'edited', { notes: 'Second' }));
  await syncInOrder(phone, tablet);

  expect(listSessions(tablet.repository)).toMatchObject([{ notes: 'Second' }]);
});

test('a save is sent after a crash that allowed only one write', async () => {
  const { phone, tablet } = await createPairedApps();
  phone.storage.remainingWriteCount = 1;
  await saveSession(phone, 'saved');
  phone.storage.remainingWriteCount = Infinity;
  await syncInOrder(await launchSyncApp(phone), tablet);

  expect(listSessionIds(tablet)).toEqual(['saved']);
});

test('a pushed record stays queued until a pull returns it', async () => {
  const { phone } = await createPairedApps();
  await saveSession(phone, 'unconfirmed');
  dropResponse(phone, '/sync/pull');
  await phone.sync.syncNow();

  expect(phone.getStatus()).toMatchObject({ fault: 'unreachable', pendingCount: 1 });
});

async function createAppsWithRejectedRecord() {
  const apps = await createPairedApps();
  apps.server.maxRecordCount = 1;
  await saveSession(apps.phone, 'accepted');
  await saveSession(apps.phone, 'rejected');
  await apps.phone.sync.syncNow();
  return apps;
}

test('a rejected record is reported and no longer pending', async () => {
  const { phone } = await createAppsWithRejectedRecord();

  expect(phone.getStatus()).toMatchObject({
    phase: 'synced',
    pendingCount: 0,
    rejected: [{ id: 'rejected', kind: 'session', reason: 'store-full' }],
  });
});

test('a rejected record does not block later changes', async () => {
  const { phone, tablet } = await createAppsWithRejectedRecord();
  await saveSession(phone, 'accepted', { notes: 'Edited' });
  await syncInOrder(phone, tablet);

  expect(listSessions(tablet.repository)).toMatchObject([{ notes: 'Edited' }]);
});

test('syncNow retries a rejected record', async () => {
  const { server, phone, tablet } = await createAppsWithRejectedRecord();
  server.maxRecordCount = 2;
  await syncInOrder(phone, tablet);

  expect(phone.getStatus().rejected).toEqual([]);
  expect(listSessionIds(tablet)).toEqual(['accepted', 'rejected']);
});

test('a batch that gets 413 is split', async () => {
  const { server, phone } = await createPairedApps();
  await logDays(phone.repository, '2025-01-01', 4);
  interceptRequest(phone, '/sync/push', async () => ({ status: 413, retryAfter: null, body: '' }));
  await phone.sync.syncNow();

  expect(getOnlyStore(server).records.size).toBe(4);
});

test('a session saved on a paired device cancels today’s reminder', async () => {
  const { phone, tablet } = await createPairedApps();
  const scheduler = new FakeReminderScheduler();
  const reminders = new ReminderService(phone.repository, {
    ...phone,
    scheduler,
    getTimerDate: () => undefined,
    getText: () => ({}),
  });
  await reminders.saveReminder('daily', DEFAULT_REMINDER);
  await reminders.requestPermission();
  expect(scheduler.listPending()[0].day).toBe('2026-03-02');

  await saveSession(tablet, 'today');
  await syncInOrder(tablet, phone);
  await reminders.updateSchedule();

  expect(scheduler.listPending()[0].day).toBe('2026-03-03');
});
