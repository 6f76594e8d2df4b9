import { expect, test, vi } from 'vitest';

import { FakeReminderScheduler, launchApp, listSessions, logDays, SCALES } from '../../test';
import { deleteSession, setRestDay } from '../repository';
import { getPendingPracticeDate } from '../timer';
import { DEFAULT_REMINDER, MAX_PENDING_NOTIFICATIONS, ReminderService } from '.';

const TEXT = { title: 'Title', body: 'Body', channelName: 'Channel' };

async function launchService(previous?) {
  const app = await launchApp(previous);
  const scheduler = previous?.scheduler ?? new FakeReminderScheduler();
  const service = new ReminderService(app.repository, {
    ...app,
    scheduler,
    getText: () => TEXT,
    getTimerDate: () => getPendingPracticeDate(app.timer.state.getState().value),
  });
  await service.load();
  await service.requestPermission();

  async function listScheduledDays() {
    await service.updateSchedule();
    return scheduler.listPending().map(({ day }) => day);
  }
  return { ...app, scheduler, service, listScheduledDays };
}

/** It is Monday 2 March 2026, 10:00. */
async function launchWithReminder(fields = {}) {
  const app = await launchService();
  await app.service.saveReminder('first', { ...DEFAULT_REMINDER, ...fields });
  await app.service.updateSchedule();
  return app;
}

test('a reminder that never skips uses weekly triggers', async () => {
  const app = await launchWithReminder({ weekdays: [1, 7], skipIfPracticed: false });

  expect(await app.listScheduledDays()).toEqual([1, 7]);
});

test('saving a session cancels today’s reminder', async () => {
  const app = await launchWithReminder();
  await logDays(app.repository, '2026-03-02');

  expect((await app.listScheduledDays())[0]).toBe('2026-03-03');
});

test('deleting that session brings today’s reminder back', async () => {
  const app = await launchWithReminder();
  await logDays(app.repository, '2026-03-02');
  await app.service.updateSchedule();
  await deleteSession(app.repository, listSessions(app.repository)[0]);

  expect((await app.listScheduledDays())[0]).toBe('2026-03-02');
});

test('an active timer cancels today’s reminder', async () => {
  const app = await launchWithReminder();
  await app.timer.start(SCALES.id);

  expect((await app.listScheduledDays())[0]).toBe('2026-03-03');
});

test('a paused timer that is too short to save keeps today’s reminder', async () => {
  const app = await launchWithReminder();
  await app.timer.start(SCALES.id);
  app.clock.advanceSeconds(5);
  await app.timer.pause();

  expect((await app.listScheduledDays())[0]).toBe('2026-03-02');
});

test('Monday, Wednesday and Friday stay scheduled for months without a launch', async () => {
  const app = await launchWithReminder({ weekdays: [1, 3, 5] });
  await logDays(app.repository, '2026-03-02');
  const days = await app.listScheduledDays();

  expect([...days.slice(0, 3), days.at(-1)]).toEqual([
    '2026-03-04',
    '2026-03-06',
    '2026-03-09',
    '2026-07-29',
  ]);
});

test('a time that has passed starts tomorrow', async () => {
  const app = await launchWithReminder({ time: '09:00' });

  expect((await app.listScheduledDays())[0]).toBe('2026-03-03');
});

test('a second launch leaves one notification per due day', async () => {
  const firstLaunch = await launchWithReminder();
  const expected = await firstLaunch.listScheduledDays();
  const secondLaunch = await launchService(firstLaunch);

  expect(await secondLaunch.listScheduledDays()).toEqual(expected);
});

test('several reminders share the iOS limit', async () => {
  const app = await launchWithReminder();
  await app.service.saveReminder('second', { ...DEFAULT_REMINDER, time: '20:00' });
  await app.service.saveReminder('third', {
    ...DEFAULT_REMINDER,
    time: '07:00',
    skipIfPracticed: false,
  });

  expect(await app.listScheduledDays()).toHaveLength(MAX_PENDING_NOTIFICATIONS);
});

test('an unchanged plan is not scheduled again', async () => {
  const app = await launchWithReminder();
  await app.service.updateSchedule();

  expect(app.scheduler.scheduleCallCount).toBe(1);
});

test('a disabled reminder has no notifications', async () => {
  const app = await launchWithReminder();
  await app.service.saveReminder('first', { ...DEFAULT_REMINDER, enabled: false });

  expect(await app.listScheduledDays()).toEqual([]);
});

test('a deleted reminder has no notifications', async () => {
  const app = await launchWithReminder();
  await app.service.deleteReminder('first');

  expect(await app.listScheduledDays()).toEqual([]);
});

test.each([true, false])(
  'a rest day gets no reminder when skipIfPracticed is %s',
  async (skipIfPracticed) => {
    const app = await launchWithReminder({ skipIfPracticed });
    await setRestDay(app.repository, '2026-03-03', true);

    expect((await app.listScheduledDays()).slice(0, 2)).toEqual(['2026-03-02', '2026-03-04']);
  },
);

test('a deleted reminder leaves no notification after an interrupted schedule', async () => {
  const { service, scheduler } = await launchService();
  vi.spyOn(scheduler, 'scheduleOnDates').mockImplementation(async (...parameters) => {
    await scheduler.schedule(...parameters);
    throw new Error('Scheduling was interrupted');
  });
  await service.saveReminder('first', DEFAULT_REMINDER);
  await service.updateSchedule();
  await service.deleteReminder('first');

  expect(scheduler.listPending()).toEqual([]);
});

test('a launch with a full disk keeps the reminders scheduled', async () => {
  const firstLaunch = await launchWithReminder({ skipIfPracticed: false });
  firstLaunch.storage.remainingWriteCount = 0;
  const secondLaunch = await launchService(firstLaunch);

  expect(await secondLaunch.listScheduledDays()).toHaveLength(7);
});

test('notifications whose reminder is no longer stored are cancelled', async () => {
  const firstLaunch = await launchWithReminder({ skipIfPracticed: false });
  firstLaunch.storage.values.delete('reminders');
  const secondLaunch = await launchService(firstLaunch);

  expect(await secondLaunch.listScheduledDays()).toEqual([]);
});
