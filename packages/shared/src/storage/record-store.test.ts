import { describe, expect, it, vi } from 'vitest';

import {
  createSession,
  createSessionInput,
  createTestDevice,
  launchApp,
  listSessions,
  logDays,
} from '../../test/fixtures';
import { INITIAL_METADATA } from '../records';
import { Repository, saveSessions, updateSettings } from '../repository';
import { encodeValue } from './stored-value';

const GENERAL_KEY = 'records/general/0';
const FEBRUARY_KEY = 'records/2026-02/0';
const MARCH_KEY = 'records/2026-03/0';

const februarySession = createSession('2026-02-28');
const marchSession = createSession('2026-03-01');

function createDeviceWith(entries) {
  const device = createTestDevice();
  Object.entries(entries).forEach(([key, value]) => device.storage.values.set(key, value));
  return device;
}

function readEntries(storage, key) {
  return JSON.parse(storage.values.get(key)).data;
}

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id"', 'damaged'],
  ['an empty string', '', 'damaged'],
  ['no version', '[]', 'damaged'],
  ['null data', '{"version":1,"data":null}', 'damaged'],
  ['a newer format version', '{"version":2,"rows":{}}', 'newer-format'],
])('a page with %s', (_name, value, fault) => {
  const entries = { [FEBRUARY_KEY]: encodeValue([februarySession]), [MARCH_KEY]: value };

  it('is reported while the other pages open', async () => {
    const { repository, faults } = await launchApp(createDeviceWith(entries));

    expect(faults).toEqual([fault]);
    expect(listSessions(repository)).toEqual([februarySession]);
  });

  it('is left untouched by a save to its month', async () => {
    const app = await launchApp(createDeviceWith(entries));

    await logDays(app.repository, '2026-03-02');

    expect(app.storage.values.get(MARCH_KEY)).toBe(value);
    expect(listSessions((await launchApp(app)).repository)).toHaveLength(2);
  });
});

describe('damaged records', () => {
  it('are reported, skipped and kept when their page is rewritten', async () => {
    const invalidSession = createSession('2026-03-01', { durationSeconds: 'long' });
    const { repository, storage, faults } = await launchApp(
      createDeviceWith({ [MARCH_KEY]: encodeValue([invalidSession, marchSession]) }),
    );

    await logDays(repository, '2026-03-02');

    expect(faults).toEqual(['damaged']);
    expect(listSessions(repository)).toHaveLength(2);
    expect(readEntries(storage, MARCH_KEY)).toContainEqual(invalidSession);
  });

  it('do not restart onboarding when they are the areas and settings', async () => {
    const { repository } = await launchApp(createDeviceWith({ [GENERAL_KEY]: '{' }));

    expect(repository.getData().isOnboarded).toBe(true);
    expect(repository.getData().areas.active).toHaveLength(4);
  });
});

describe('a failed read', () => {
  it('of a page loses nothing once the page is readable again', async () => {
    const device = createDeviceWith({ [MARCH_KEY]: encodeValue([marchSession]) });
    device.storage.unreadableKeys.add(MARCH_KEY);
    const { repository, faults } = await launchApp(device);
    await logDays(repository, '2026-03-02');

    device.storage.unreadableKeys.clear();

    expect(faults).toEqual(['unreadable']);
    expect(listSessions((await launchApp(device)).repository)).toHaveLength(2);
  });

  it('of the key list blocks writes', async () => {
    const device = createDeviceWith({ [MARCH_KEY]: encodeValue([marchSession]) });
    vi.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
    const repository = new Repository({ ...device, onReadFault: vi.fn() });
    await expect(repository.load()).rejects.toThrow('I/O error');

    await expect(logDays(repository, '2026-03-02')).rejects.toThrow('before all pages have loaded');

    expect(readEntries(device.storage, MARCH_KEY)).toEqual([marchSession]);
  });
});

describe('a record that is stored twice', () => {
  it.each([
    ['records/2026-03/1', '2026-03-02'],
    ['records/2025-12/0', '2025-12-01'],
  ])('appears once, as the newer copy in %s', async (key, localDate) => {
    const newerCopy = { ...marchSession, localDate, rev: 'z' };
    const { repository } = await launchApp(
      createDeviceWith({
        [MARCH_KEY]: encodeValue([marchSession]),
        [key]: encodeValue([newerCopy]),
      }),
    );

    await repository.waitForHistory();

    expect(listSessions(repository)).toEqual([newerCopy]);
  });
});

describe('a failed write', () => {
  it('rejects and leaves no trace in the next write', async () => {
    const app = await launchApp();
    app.storage.remainingWriteCount = 0;
    await expect(logDays(app.repository, '2026-03-01')).rejects.toThrow('Disk full');
    expect(listSessions(app.repository)).toEqual([]);

    app.storage.remainingWriteCount = Infinity;
    await logDays(app.repository, '2026-03-02');

    expect(readEntries(app.storage, MARCH_KEY)).toMatchObject([{ localDate: '2026-03-02' }]);
  });
});

describe('data from a newer release', () => {
  it('keeps an unknown field through an edit', async () => {
    const { repository, storage } = await launchApp(
      createDeviceWith({ [MARCH_KEY]: encodeValue([{ ...marchSession, tempo: { bpm: 96 } }]) }),
    );

    await saveSessions(repository, [
      createSessionInput('2026-03-01', { id: marchSession.id, notes: 'Edited' }),
    ]);

    expect(readEntries(storage, MARCH_KEY)).toMatchObject([
      { notes: 'Edited', tempo: { bpm: 96 } },
    ]);
  });

  it.each([
    ['kind', { ...INITIAL_METADATA, id: 'bow-1', kind: 'bow', weightGrams: 60 }],
    [
      'setting value',
      { ...INITIAL_METADATA, id: 'setting:theme', kind: 'setting', value: 'sepia' },
    ],
  ])('keeps an unknown %s through a rewrite of its page', async (_name, record) => {
    const { repository, storage, faults } = await launchApp(
      createDeviceWith({ [GENERAL_KEY]: encodeValue([record]) }),
    );

    await updateSettings(repository, { language: 'fr' });

    expect(faults).toEqual([]);
    expect(readEntries(storage, GENERAL_KEY)).toContainEqual(record);
  });
});
