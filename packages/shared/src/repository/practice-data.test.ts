import { describe, expect, it } from 'vitest';

import {
  createSessionInput,
  getStreaks,
  launchApp,
  logDays,
  SCALES,
  TECHNIQUE,
} from '../../test/fixtures';
import { findSuggestedArea } from './practice-data';
import { saveSessions } from './session-commands';

describe('getKnownStreaks while older months load', () => {
  it('reports a current streak that starts in the loaded months', async () => {
    const app = await launchApp();
    await logDays(app.repository, '2025-06-01', 10);
    await logDays(app.repository, '2026-03-01', 2);

    const { repository } = await launchApp(app);

    expect(getStreaks(repository)).toEqual({ current: 2, best: null });
  });

  it('withholds a longer streak until they have loaded', async () => {
    const app = await launchApp();
    await logDays(app.repository, '2026-01-01', 61);

    const { repository } = await launchApp(app);
    expect(getStreaks(repository)).toEqual({ current: null, best: null });

    await repository.waitForHistory();
    expect(getStreaks(repository)).toEqual({ current: 61, best: 61 });
  });
});

describe('findSuggestedArea', () => {
  it.each([
    ['the last practised area', false, TECHNIQUE],
    ['the first area if the last practised one is archived', true, SCALES],
  ])('returns %s', async (_name, archived, expected) => {
    const { repository } = await launchApp();
    await saveSessions(repository, [
      createSessionInput('2026-03-01', { areaId: TECHNIQUE.id }),
      createSessionInput('2026-02-28'),
    ]);
    await repository.saveDrafts(() => [{ ...TECHNIQUE, archived }]);

    expect(findSuggestedArea(repository.getData()).id).toBe(expected.id);
  });
});
