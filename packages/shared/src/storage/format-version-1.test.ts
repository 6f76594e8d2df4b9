import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDevice, launchApp, listSessions } from '../../test/fixtures';
import { getElapsedSeconds } from '../timer';

/** Installed apps hold values like these. If a test here fails, add a migration: never edit them. */
const VERSION_1_VALUES = Object.freeze({
  'records/general/0': `{"version":1,"data":[
    {"id":"5b1d7c0e-8a44-4f0b-9c53-2f6e1a7d9b10","kind":"area","name":"Vibrato","nameKey":null,
     "dailyGoalMinutes":10,"colour":"#0D9488","sortOrder":4,"isDefault":false,"archived":false,
     "createdAt":"2026-02-01T09:00:00.000Z","updatedAt":"2026-02-01T09:00:00.000Z",
     "rev":"9f2c4e6a8b0d","deleted":false,"syncedAt":null},
    {"id":"setting:language","kind":"setting","value":"ja","updatedAt":"1970-01-01T00:00:00.000Z",
     "rev":"0","deleted":false,"syncedAt":null}]}`,
  'records/2026-03/0': `{"version":1,"data":[
    {"id":"c3a9e5f1-27b8-4d6c-8e10-74f2b9d05a3e","kind":"session",
     "areaId":"00000000-0000-4000-8000-000000000001","startedAt":"2026-03-01T08:00:00.000Z",
     "localDate":"2026-03-01","durationSeconds":125,"notes":"音階 🎻","source":"timer",
     "createdAt":"2026-03-01T08:02:05.000Z","updatedAt":"2026-03-01T08:02:05.000Z",
     "rev":"1a3c5e7f9b2d","deleted":false,"syncedAt":null},
    {"id":"e8d24b67-90ac-4135-a7f9-0c5b3e81d642","kind":"session",
     "areaId":"00000000-0000-4000-8000-000000000002","startedAt":"2026-03-01T17:00:00.000Z",
     "localDate":"2026-03-01","durationSeconds":1800,"notes":"","source":"manual",
     "createdAt":"2026-03-01T17:30:00.000Z","updatedAt":"2026-03-01T17:31:00.000Z",
     "rev":"7d5b3f1e9c8a","deleted":true,"syncedAt":null}]}`,
  timer: `{"version":1,"data":{"sessionId":"41f0a6d3-5c9e-4b72-b8a4-e93d7c2f6015",
    "areaId":"00000000-0000-4000-8000-000000000003","startedAt":"2026-03-02T08:00:00.000Z",
    "localDate":"2026-03-02","pausedAt":"2026-03-02T08:25:00.000Z","accumulatedPauseSeconds":300,
    "notesDraft":"Bach","state":"paused","minutesDraft":"20"}}`,
});

describe('storage format version 1', () => {
  let app;

  beforeEach(async () => {
    const device = createTestDevice();
    await device.storage.setMany(VERSION_1_VALUES);
    app = await launchApp(device);
  });

  it('opens without a fault', () => {
    expect(app.faults).toEqual([]);
  });

  it('restores areas and settings', () => {
    const { areas, settings } = app.repository.getData();

    expect(areas.active.at(-1)).toMatchObject({ name: 'Vibrato', dailyGoalMinutes: 10 });
    expect(settings.language).toBe('ja');
  });

  it('restores live sessions in their default area', () => {
    const sessions = listSessions(app.repository);

    expect(sessions).toMatchObject([
      { localDate: '2026-03-01', durationSeconds: 125, notes: '音階 🎻' },
    ]);
    expect(app.repository.getData().areas.byId.get(sessions[0].areaId).nameKey).toBe('scales');
  });

  it('restores the timer', () => {
    const { value } = app.timer.state.getState();

    expect(value).toMatchObject({ notesDraft: 'Bach', minutesDraft: '20' });
    expect(getElapsedSeconds(value, app.clock.getTime())).toBe(1200);
  });
});
