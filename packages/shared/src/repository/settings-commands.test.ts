import { describe, expect, it } from 'vitest';

import { SeededRandom } from '../../test';
import { createTestDevice, launchApp, SCALES } from '../../test/fixtures';
import { GENERAL_PARTITION } from '../storage';
import { completeOnboarding, updateSettings } from './settings-commands';

const EPOCH = '1970-01-01T00:00:00.000Z';

async function launchOnboardedApp(device = createTestDevice(), language = 'en') {
  const app = await launchApp(device);
  await completeOnboarding(app.repository, { language, theme: 'dark' });
  return app;
}

describe('completeOnboarding', () => {
  it('is pending on a fresh install', async () => {
    expect((await launchApp()).repository.getData().isOnboarded).toBe(false);
  });

  it('stores the choices and four areas with 15-minute goals', async () => {
    const { repository } = await launchApp(await launchOnboardedApp());

    expect(repository.getData()).toMatchObject({
      isOnboarded: true,
      settings: { language: 'en', theme: 'dark' },
      areas: { active: Array(4).fill({ dailyGoalMinutes: 15 }) },
    });
  });

  it('dates every record 1970', async () => {
    const { repository } = await launchOnboardedApp();

    expect(repository.records.listRecords(GENERAL_PARTITION)).toMatchObject(
      Array(6).fill({ updatedAt: EPOCH }),
    );
  });

  it('creates the same areas on every device, in any language', async () => {
    const first = await launchOnboardedApp();
    const second = await launchOnboardedApp(
      { ...createTestDevice(), random: new SeededRandom(9) },
      'ja',
    );

    expect(second.repository.getData().areas).toEqual(first.repository.getData().areas);
  });

  it('keeps records that already exist', async () => {
    const { repository } = await launchApp();
    await repository.saveDrafts(() => [{ ...SCALES, dailyGoalMinutes: 40 }]);

    await completeOnboarding(repository, {});

    expect(repository.findRecord('area', SCALES.id).dailyGoalMinutes).toBe(40);
  });
});

describe('updateSettings', () => {
  it('revises only the record of the changed field', async () => {
    const { repository } = await launchOnboardedApp();

    await updateSettings(repository, { theme: 'light' });

    expect(repository.findRecord('setting', 'setting:theme')).toMatchObject({
      value: 'light',
      updatedAt: '2026-03-02T09:00:00.000Z',
    });
    expect(repository.findRecord('setting', 'setting:language').updatedAt).toBe(EPOCH);
  });
});
