import type { HttpRequest } from '../../src/device';
import { isNewerRevision, type StoredRecord } from '../../src/records';
import {
  createArea,
  deleteArea,
  deleteSession,
  updateArea,
  updateSettings,
} from '../../src/repository';
import { SeededRandom } from '../fakes/seeded-random';
import { listSessions } from '../fixtures';
import {
  createPairedApps,
  getOnlyStore,
  launchSyncApp,
  saveSession,
  type SyncApp,
  syncInOrder,
} from './fixtures';

const STEP_COUNT = 80;
const DAY_SECONDS = 86_400;

type Cluster = Awaited<ReturnType<typeof createPairedApps>>;

/** Drives three real sync services through random edits and faults. */
export class SyncSimulation {
  readonly apps: SyncApp[];
  /** The greatest revision of each record that any device wrote. */
  readonly latestRevisions = new Map<string, StoredRecord>();
  readonly purgedIds = new Set<string>();
  /** Purged records that some device had yet to push, which legitimately recreates them. */
  readonly recreatedIds = new Set<string>();
  /** After a restore or a crash, devices push confirmed records again, purged or not. */
  hasRequeued = false;
  private readonly random: SeededRandom;
  private readonly syncingIndexes = new Set<number>();
  private readonly knownRevs = new Set<string>();
  private readonly actions: ((index: number) => unknown)[];
  private readonly backups: Cluster['server']['database'][];
  private injectsFaults = true;

  constructor(
    readonly cluster: Cluster,
    seed: number,
  ) {
    // Consecutive seeds start a linear congruential sequence with nearly equal values.
    this.random = new SeededRandom(Math.imul(seed, 0x9e3779b1));
    this.apps = [cluster.phone, cluster.tablet, cluster.laptop];
    this.backups = [cluster.server.createBackup()];
    cluster.server.pageSize = this.random.pickItem([2, 5, 500]);
    for (const app of this.apps) {
      app.adapters.network.server = { sendRequest: (request) => this.sendRequest(request) };
      this.trackRevisions(app);
    }

    // Each seed enables a subset of these, so that one fault cannot always mask another.
    const optionalFaults = [
      (index: number) => this.crashDevice(index),
      () => this.purgeServer(),
      () => this.restoreServer(),
    ].filter(() => this.drawBoolean(0.6));
    this.actions = [
      ...Array(8).fill((index: number) => this.editRecord(this.apps[index]!)),
      ...Array(9).fill((index: number) => this.syncDevice(index)),
      (index) => this.apps[index]!.adapters.network.setOnline(this.drawBoolean(0.6)),
      (index) =>
        this.apps[index]!.clock.advanceSeconds(
          this.random.pickItem([-365, -1, 1, 365]) * DAY_SECONDS,
        ),
      () => this.backups.push(cluster.server.createBackup()),
      ...optionalFaults,
    ];
  }

  /** Runs the random steps, then lets every device sync without faults. */
  async runSteps() {
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await this.runRandomAction();
    }
    this.injectsFaults = false;
    this.apps.forEach((app) => app.adapters.network.setOnline(true));
    await syncInOrder(...this.apps, ...this.apps, ...this.apps);
  }

  private drawBoolean(probability: number) {
    return this.random.createFraction() < probability;
  }

  private async runRandomAction() {
    this.cluster.serverClock.advanceSeconds(this.random.pickItem([0, 0, 1]));
    await this.random.pickItem(this.actions)(this.random.createInteger(0, 2));
  }

  private trackRevisions({ repository }: SyncApp) {
    repository.state.subscribe(() => {
      for (const record of repository.records.getQueuedRecords().values()) {
        const latest = this.latestRevisions.get(record.id);
        if (!latest || isNewerRevision(record, latest)) {
          this.latestRevisions.set(record.id, record);
        }
        if (this.purgedIds.has(record.id) && !this.knownRevs.has(record.rev)) {
          this.recreatedIds.add(record.id);
        }
        this.knownRevs.add(record.rev);
      }
    });
  }

  private async sendRequest(request: HttpRequest) {
    const { server } = this.cluster;
    if (!this.injectsFaults) {
      return server.sendRequest(request);
    }
    if (this.drawBoolean(0.05)) {
      return { status: 503, retryAfter: null, body: '' };
    }
    const response = await server.sendRequest(request);
    while (this.drawBoolean(0.15)) {
      await this.runRandomAction();
    }
    if (this.drawBoolean(0.08)) {
      throw new Error('Connection reset');
    }
    return response;
  }

  private editRecord(app: SyncApp) {
    const { random } = this;
    const { repository } = app;
    const areaId = random.pickItem(repository.getData().areas.active.slice(-3)).id;
    const session = random.pickItem(listSessions(repository));
    const localDate = random.pickItem(['2026-02-27', '2026-03-02']);
    const sessionFields = { areaId, localDate, notes: random.createUuid() };
    const dailyGoalMinutes = random.createInteger(0, 60);
    const areaFields = {
      name: random.pickItem(['Vibrato', 'Bowing']),
      colour: '#123456',
      dailyGoalMinutes,
    };
    return random.pickItem<() => unknown>([
      () => saveSession(app, random.createUuid(), sessionFields),
      () => saveSession(app, session?.id ?? random.createUuid(), sessionFields),
      () => session && deleteSession(repository, session),
      () => createArea(repository, random.createUuid(), areaFields),
      () => updateArea(repository, areaId, { dailyGoalMinutes }),
      () =>
        repository.getData().areas.byId.get(areaId)?.isDefault || deleteArea(repository, areaId),
      () => updateSettings(repository, { referenceA4: random.createInteger(430, 450) }),
    ])();
  }

  private async syncDevice(index: number) {
    if (!this.syncingIndexes.has(index)) {
      this.syncingIndexes.add(index);
      await this.apps[index]!.sync.syncNow();
      this.syncingIndexes.delete(index);
    }
  }

  /** Stops a cycle at a random storage write, then restarts the app. */
  private async crashDevice(index: number) {
    const app = this.apps[index]!;
    if (this.syncingIndexes.size > 0) {
      return;
    }
    this.injectsFaults = false;
    app.storage.remainingWriteCount = this.random.createInteger(0, 3);
    await app.sync.syncNow();
    app.storage.remainingWriteCount = Infinity;
    this.injectsFaults = true;
    this.hasRequeued ||= app.getStatus().fault === 'storage';
    this.apps[index] = await launchSyncApp(app);
    this.trackRevisions(this.apps[index]);
    await this.apps[index].repository.waitForHistory();
  }

  private purgeServer() {
    const { server, serverClock } = this.cluster;
    const { records } = getOnlyStore(server);
    const previousIds = [...records.keys()];
    serverClock.advanceSeconds(this.random.pickItem([46, 91]) * DAY_SECONDS);
    server.purgeTombstones();
    for (const id of previousIds.filter((previousId) => !records.has(previousId))) {
      this.purgedIds.add(id);
      if (this.apps.some(({ repository }) => repository.records.getQueuedRecords().has(id))) {
        this.recreatedIds.add(id);
      }
    }
  }

  private restoreServer() {
    // A restore takes time, so that later stamps exceed the lost ones.
    this.cluster.serverClock.advanceSeconds(60);
    this.cluster.server.restoreBackup(this.random.pickItem(this.backups));
    this.hasRequeued = true;
  }
}
