import { describe, expect, it } from 'vitest';

import { createTestDevice, launchApp, listSessions, SCALES, TECHNIQUE } from '../../test/fixtures';
import { getElapsedSeconds } from './active-timer';
import { reviewSchema } from './review';

async function startTimer(now?: string) {
  const app = await launchApp(createTestDevice(now));
  await app.timer.start(SCALES.id);
  return app;
}

async function runUntilReview(seconds) {
  const app = await startTimer();
  app.clock.advanceSeconds(seconds);
  await app.timer.finish();
  return app;
}

function getActiveTimer({ timer }) {
  return timer.state.getState().value;
}

function getDisplayedSeconds(app) {
  return getElapsedSeconds(getActiveTimer(app), app.clock.getTime());
}

async function saveReview(app) {
  const { minutesDraft, notesDraft } = getActiveTimer(app);
  return app.timer.save(
    reviewSchema.parse({ stretches: [{ minutes: minutesDraft, notes: notesDraft, tempoBpm: '' }] })
      .stretches,
  );
}

describe('a running timer', () => {
  it.each([
    [
      'the end of daylight saving time',
      '2026-10-25T02:40+02:00',
      '2026-10-25T02:20+01:00',
      { localDate: '2026-10-25', durationSeconds: 2400 },
    ],
    [
      'midnight',
      '2026-03-02T23:50+01:00',
      '2026-03-03T00:20+01:00',
      { localDate: '2026-03-02', durationSeconds: 1800 },
    ],
  ])('counts across %s towards its start date', async (_name, start, end, expected) => {
    const app = await startTimer(start);
    app.clock.setTime(end);

    await app.timer.finish();
    await saveReview(app);

    expect(listSessions(app.repository)).toMatchObject([{ ...expected, source: 'timer' }]);
  });

  it('survives a restart with its pauses and draft note', async () => {
    const app = await startTimer('2026-03-02T10:00+01:00');
    await app.timer.edit({ notesDraft: 'G major' });
    app.clock.setTime('2026-03-02T10:10+01:00');
    await app.timer.pause();
    app.clock.setTime('2026-03-02T10:15+01:00');
    await app.timer.resume();
    app.clock.setTime('2026-03-02T10:40+01:00');

    const restarted = await launchApp(app);

    expect(getActiveTimer(restarted)).toMatchObject({ state: 'running', notesDraft: 'G major' });
    expect(getDisplayedSeconds(restarted)).toBe(35 * 60);
  });

  it('is never negative when the clock is set back', async () => {
    const app = await startTimer();

    app.clock.advanceSeconds(-3600);

    expect(getDisplayedSeconds(app)).toBe(0);
  });

  it('resumes from the displayed time when the clock was set back during a pause', async () => {
    const app = await startTimer();
    app.clock.advanceSeconds(600);
    await app.timer.pause();
    app.clock.advanceSeconds(-3600);

    await app.timer.resume();
    app.clock.advanceSeconds(5);

    expect(getDisplayedSeconds(await launchApp(app))).toBe(605);
  });

  it.each([
    [10 * 3600 - 1, null],
    [10 * 3600, '600'],
    [14 * 3600, '600'],
  ])('reopened after %i s has the review minutes %j', async (seconds, expected) => {
    const app = await startTimer();
    app.clock.advanceSeconds(seconds);

    const restarted = await launchApp(app);
    await restarted.timer.finishIfAtLimit();

    expect(getActiveTimer(restarted).minutesDraft).toBe(expected);
  });

  it('is not replaced by a concurrent start', async () => {
    const app = await launchApp();

    await Promise.all([app.timer.start(SCALES.id), app.timer.start(TECHNIQUE.id)]);

    expect(getActiveTimer(app).areaId).toBe(SCALES.id);
  });

  it('never stores a pasted draft that Android could not read back', async () => {
    const { timer, storage } = await launchApp();
    const text = '🎻'.repeat(600_000);

    await timer.start(SCALES.id, text);
    await timer.edit({ notesDraft: text, minutesDraft: text });

    const sizes = storage.writes.map((entries) => Buffer.byteLength(entries.timer));
    expect(Math.max(...sizes)).toBeLessThan(250_000);
  });
});

describe('the review step', () => {
  it('survives a restart with its minutes and notes', async () => {
    const app = await runUntilReview(125);
    const drafts = { minutesDraft: '12', notesDraft: 'a'.repeat(2500) };
    await app.timer.edit(drafts);

    expect(getActiveTimer(await launchApp(app))).toMatchObject(drafts);
  });

  it('is not replaced by a start', async () => {
    const app = await runUntilReview(125);

    await app.timer.start(TECHNIQUE.id);

    expect(getActiveTimer(app)).toMatchObject({ areaId: SCALES.id, minutesDraft: '2' });
  });

  it('rejects less than a minute', async () => {
    await expect(saveReview(await runUntilReview(59))).rejects.toThrow('minutesRange');
  });

  it('saves the exact seconds, without the time spent reviewing', async () => {
    const app = await runUntilReview(125);
    app.clock.advanceSeconds(20);

    await saveReview(app);

    expect(listSessions(app.repository)).toMatchObject([{ durationSeconds: 125 }]);
  });

  it('saves corrected minutes after the clock was set back', async () => {
    const app = await runUntilReview(-3600);

    await app.timer.edit({ minutesDraft: '20' });
    await saveReview(app);

    expect(listSessions(app.repository)).toMatchObject([{ durationSeconds: 1200 }]);
  });

  it('saves to an area that was archived meanwhile', async () => {
    const app = await runUntilReview(125);
    await app.repository.saveDrafts(() => [{ ...SCALES, archived: true }]);

    await saveReview(app);

    expect(listSessions(app.repository)).toMatchObject([{ areaId: SCALES.id }]);
  });

  it('saves one session when saved twice', async () => {
    const app = await runUntilReview(125);

    await Promise.all([saveReview(app), saveReview(app)]);

    expect(listSessions(app.repository)).toHaveLength(1);
    expect(getActiveTimer(app)).toBeNull();
  });

  it('does not clear a timer that was started while the save was pending', async () => {
    const app = await runUntilReview(125);

    await Promise.all([saveReview(app), app.timer.discard(), app.timer.start(TECHNIQUE.id)]);

    expect(getActiveTimer(app)).toMatchObject({ areaId: TECHNIQUE.id });
  });

  it.each(['2026-03-02', '2026-06-01'])(
    'does not reopen on %s if the session was saved but the timer was not cleared',
    async (date) => {
      const app = await runUntilReview(125);
      app.storage.remainingWriteCount = 1;
      await saveReview(app);
      app.storage.remainingWriteCount = Infinity;
      app.clock.setTime(`${date}T12:00Z`);

      const restarted = await launchApp(app);

      expect(getActiveTimer(restarted)).toBeNull();
      expect(listSessions(restarted.repository)).toHaveLength(1);
    },
  );

  it('keeps its drafts when the save fails', async () => {
    const app = await runUntilReview(125);
    await app.timer.edit({ notesDraft: 'G major' });
    app.storage.remainingWriteCount = 0;

    await expect(saveReview(app)).rejects.toThrow('Disk full');

    expect(getActiveTimer(app)).toMatchObject({ minutesDraft: '2', notesDraft: 'G major' });
  });
});
