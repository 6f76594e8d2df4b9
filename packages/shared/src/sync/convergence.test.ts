import { expect, test } from 'vitest';

import { createPairedApps, getOnlyStore, listSessions } from '../../test';
import { createNodeCipher } from '../../test/sync/node-cipher';
import { SyncSimulation } from '../../test/sync/simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 100);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

function getLiveRecord({ repository }, id) {
  const record = repository.records.getRecord(id);
  return record && !record.deleted ? { ...record, syncedAt: null } : undefined;
}

function expectConvergence({ apps, cluster, latestRevisions }: SyncSimulation) {
  for (const app of apps) {
    expect(app.getStatus()).toMatchObject({ phase: 'synced', pendingCount: 0, unreadableCount: 0 });
    for (const id of latestRevisions.keys()) {
      const row = getOnlyStore(cluster.server).records.get(id);
      expect(getLiveRecord(app, id)?.rev).toBe(row?.deleted ? undefined : row?.rev);
      expect(getLiveRecord(app, id)).toEqual(getLiveRecord(apps[0], id));
    }
  }
}

function expectNoLostChange(simulation: SyncSimulation) {
  const { apps, latestRevisions, purgedIds, recreatedIds, hasRequeued } = simulation;
  for (const [id, latest] of latestRevisions) {
    const mayBeRecreated = recreatedIds.has(id) || (hasRequeued && purgedIds.has(id));
    if (!latest.deleted) {
      expect(getLiveRecord(apps[0], id)).toEqual(latest);
    } else if (!mayBeRecreated) {
      expect(getLiveRecord(apps[0], id)).toBeUndefined();
    }
  }
}

function expectNoOrphanSession({ apps: [{ repository }] }: SyncSimulation) {
  const { byId } = repository.getData().areas;
  expect(listSessions(repository).filter(({ areaId }) => !byId.has(areaId))).toEqual([]);
}

test.each(SEEDS)('three devices converge without loss for seed %i', async (seed) => {
  const cluster = await createPairedApps(seed, { createCipher: createNodeCipher });
  const simulation = new SyncSimulation(cluster, seed);

  await simulation.runSteps();

  expectConvergence(simulation);
  expectNoLostChange(simulation);
  expectNoOrphanSession(simulation);
});
