import { expect, test } from 'vitest';

import {
  createTestDevice,
  launchApp,
  listSessions,
  SCALES,
  SeededRandom,
  TECHNIQUE,
} from '../../test';
import { sumSeconds } from '../practice';
import { DEFAULT_AREAS } from '../records';
import { listStretches, reviewSchema, toReviewValues } from '.';

/** Starts on Scales. A number lets seconds pass, and an object switches the target. */
async function runSteps(steps, device = createTestDevice()) {
  const app = await launchApp(device);
  await app.timer.start(SCALES.id);
  for (const step of steps) {
    await (typeof step === 'number' ? app.clock.advanceSeconds(step) : app.timer.switchTo(step));
  }
  return app;
}

function getStretches({ timer, clock }) {
  return listStretches(timer.state.getState().value, clock.getTime());
}

async function finishAndSave(app) {
  await app.timer.finish();
  await app.timer.save(reviewSchema.parse(toReviewValues(getStretches(app))).stretches);
  return listSessions(app.repository);
}

test('each stretch becomes its own session', async () => {
  const app = await runSteps([125, { areaId: TECHNIQUE.id }, 300, { pieceId: 'concerto' }, 61]);

  expect(await finishAndSave(app)).toMatchObject([
    { areaId: SCALES.id, durationSeconds: 125, startedAt: '2026-03-02T09:00:00.000Z' },
    { areaId: TECHNIQUE.id, durationSeconds: 300, startedAt: '2026-03-02T09:02:05.000Z' },
    { areaId: TECHNIQUE.id, durationSeconds: 61, pieceId: 'concerto' },
  ]);
});

test('moving on to another area leaves the piece behind', async () => {
  const app = await runSteps([{ pieceId: 'concerto' }, 100, { areaId: TECHNIQUE.id }, 100]);

  expect(await finishAndSave(app)).toMatchObject([{ pieceId: 'concerto' }, { pieceId: null }]);
});

test('a short stretch joins the next one', async () => {
  const app = await runSteps([20, { areaId: TECHNIQUE.id }, 100]);

  expect(await finishAndSave(app)).toMatchObject([{ areaId: TECHNIQUE.id, durationSeconds: 120 }]);
});

test('a short last stretch joins the previous one', async () => {
  const app = await runSteps([100, { areaId: TECHNIQUE.id }, 20]);

  expect(await finishAndSave(app)).toMatchObject([{ areaId: SCALES.id, durationSeconds: 120 }]);
});

test('switching away and straight back leaves one session', async () => {
  const app = await runSteps([100, { areaId: TECHNIQUE.id }, 5, { areaId: SCALES.id }, 100]);

  expect(await finishAndSave(app)).toMatchObject([{ areaId: SCALES.id, durationSeconds: 205 }]);
});

test('a stretch that starts after midnight counts on the new date', async () => {
  const app = await runSteps(
    [900, { areaId: TECHNIQUE.id }, 900],
    createTestDevice('2026-03-02T23:50+01:00'),
  );

  expect(await finishAndSave(app)).toMatchObject([
    { localDate: '2026-03-02' },
    { localDate: '2026-03-03' },
  ]);
});

test('setting the clock back does not shorten an earlier stretch', async () => {
  const app = await runSteps([600, { areaId: TECHNIQUE.id }, -3600]);
  await app.timer.finish();

  expect(getStretches(app)).toMatchObject([{ minutesDraft: '10' }, { minutesDraft: '0' }]);
});

test('random switching loses no time', async () => {
  const random = new SeededRandom(5);
  for (let run = 0; run < 50; run += 1) {
    const durations = Array.from({ length: 8 }, () => random.createInteger(8, 130));
    const app = await runSteps(
      durations.flatMap((seconds) => [{ areaId: random.pickItem(DEFAULT_AREAS).id }, seconds]),
    );

    expect(sumSeconds(await finishAndSave(app))).toBe(
      durations.reduce((total, seconds) => total + seconds),
    );
  }
});

test('a stretch that is reopened after a review does not return to the review', async () => {
  const app = await runSteps([120, { areaId: TECHNIQUE.id }, 70]);
  await app.timer.finish();
  await app.timer.resume();
  app.clock.advanceSeconds(-30);
  await app.timer.switchTo({ areaId: SCALES.id });

  expect(app.timer.state.getState().value).toMatchObject({ state: 'running', minutesDraft: null });
});

test('returning to an area at once keeps its piece', async () => {
  const app = await runSteps([
    { pieceId: 'concerto' },
    100,
    { areaId: TECHNIQUE.id },
    2,
    { areaId: SCALES.id },
    100,
  ]);

  expect(await finishAndSave(app)).toMatchObject([{ pieceId: 'concerto', durationSeconds: 202 }]);
});

async function resumeAndSave(app, seconds) {
  await app.timer.resume();
  app.clock.advanceSeconds(seconds);
  return finishAndSave(app);
}

test.each([
  [5, [['2026-03-03', 605]]],
  [
    120,
    [
      ['2026-03-02', 120],
      ['2026-03-03', 600],
    ],
  ],
])('practice after a night’s pause at %d s counts for the new day', async (seconds, expected) => {
  const app = await runSteps([seconds]);
  await app.timer.pause();
  app.clock.advanceSeconds(86_400);
  const sessions = await resumeAndSave(app, 600);

  expect(sessions.map(({ localDate, durationSeconds }) => [localDate, durationSeconds])).toEqual(
    expected,
  );
});

test('a short pause across midnight keeps the start date', async () => {
  const app = await runSteps([120], createTestDevice('2026-03-02T23:50+01:00'));
  await app.timer.pause();
  app.clock.advanceSeconds(1200);

  expect(await resumeAndSave(app, 600)).toMatchObject([
    { localDate: '2026-03-02', durationSeconds: 720 },
  ]);
});

test('resuming from the review continues from the corrected minutes', async () => {
  const app = await runSteps([7200]);
  await app.timer.finish();
  await app.timer.edit({ minutesDraft: '30' });

  expect(await resumeAndSave(app, 600)).toMatchObject([{ durationSeconds: 2400 }]);
});

test('resuming from the review returns to the area of a short last stretch', async () => {
  const app = await runSteps([100, { areaId: TECHNIQUE.id }, 20]);
  await app.timer.finish();

  expect(await resumeAndSave(app, 600)).toMatchObject([
    { areaId: SCALES.id },
    { areaId: TECHNIQUE.id },
  ]);
});
