import { hexToBytes } from '@noble/hashes/utils';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle, SyncAdapters } from '../device';
import { type PairedDevice, PAIRING_LIFETIME_MS } from '../protocol';
import type { Repository } from '../repository';
import type { DocumentDependencies } from '../storage';
import { getSyncFault, type SyncFault } from './fault';
import { offerDataKey } from './key-exchange';
import { PairingManager } from './pairing-manager';
import { sendRevocations } from './revocations';
import { CHANGE_DELAY_MS, Scheduler } from './scheduler';
import type { RejectedRecord } from './uploader';

export interface SyncStatus {
  phase: 'off' | 'syncing' | 'synced' | 'failed';
  /** Set in phase `failed`. In phase `off`, it is `unauthorized` after a 401. */
  fault: SyncFault | null;
  lastSyncedAt: string | null;
  /** Changes that wait to be synced, not counting `rejected`. 0 while sync is off. */
  pendingCount: number;
  rejected: RejectedRecord[];
  /** Pulled records that failed to decrypt or validate. */
  unreadableCount: number;
  serverUrl: string | null;
}

export interface SyncDependencies extends DocumentDependencies {
  adapters: SyncAdapters;
  lifecycle: AppLifecycle;
}

type Activity = Pick<SyncStatus, 'phase' | 'fault'>;

const SYNCING: Activity = { phase: 'syncing', fault: null };
const SYNCED: Activity = { phase: 'synced', fault: null };

/** The app's interface to sync. Pass the error of a rejected method to `getSyncFault`. */
export class SyncService {
  readonly state: StoreApi<SyncStatus>;
  private readonly pairings: PairingManager;
  private readonly cycleScheduler: Scheduler;
  /** Separate, so that an unreachable former server does not delay the current one. */
  private readonly revocationScheduler: Scheduler;
  private activity = SYNCING;

  constructor(
    private readonly repository: Repository,
    private readonly dependencies: SyncDependencies,
  ) {
    this.pairings = new PairingManager(repository, {
      ...dependencies,
      onPairingChange: () => this.publishStatus(SYNCING),
    });
    this.cycleScheduler = new Scheduler({
      ...dependencies,
      runTask: () => this.runCycle(),
      shouldPoll: () => this.pairings.replicator !== null,
    });
    this.revocationScheduler = new Scheduler({
      ...dependencies,
      runTask: () => sendRevocations(dependencies.adapters, repository.clock),
      shouldPoll: () => false,
    });
    this.state = createStore(() => this.computeStatus());
  }

  /** Reads one storage key and never rejects. */
  async load(): Promise<void> {
    await this.pairings.loadDocument();
    this.publishStatus();
  }

  /** Starts every automatic trigger. Returns the function that stops them. */
  start(): () => void {
    const stopFunctions = [
      this.cycleScheduler.start(),
      this.revocationScheduler.start(),
      this.repository.state.subscribe(() => this.schedulePush(CHANGE_DELAY_MS)),
      this.dependencies.lifecycle.subscribe(() => this.handleLifecycleChange()),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  /** Ignores any backoff, and retries rejected records. Never rejects: see `state` for the result. */
  async syncNow(): Promise<void> {
    this.pairings.replicator?.uploader.clearRejections();
    this.publishStatus(SYNCING);
    await Promise.all([this.cycleScheduler.runNow(), this.revocationScheduler.runNow()]);
  }

  /** Creates a store. The first cycle follows in the background. */
  async turnOn(): Promise<void> {
    await this.pairings.createStore();
    void this.syncNow();
  }

  /** Joins the store that offered `code`, and only then leaves the current store, if any. */
  async join(code: string): Promise<void> {
    await this.pairings.joinStore(code);
    void this.syncNow();
  }

  /** Does not wait for the server: leaving or deleting the store is retried until it succeeds. */
  async turnOff({ deleteStore }: { deleteStore: boolean }): Promise<void> {
    try {
      await this.pairings.leaveStore(deleteStore);
    } catch (error) {
      // A broken secret store must not block "Delete all data" on a device that does not sync.
      if (this.pairings.getProgress()) {
        throw error;
      }
    }
    void this.revocationScheduler.runNow();
  }

  /** Replaces any earlier code. `expiresAt` is on the device's clock. */
  createPairingCode(): Promise<{ code: string; expiresAt: number }> {
    const { cryptography } = this.dependencies.adapters;
    return this.pairings.runAuthorized(async ({ api, pairing }) => {
      const expiresAt = this.repository.clock.getTime() + PAIRING_LIFETIME_MS;
      const code = await offerDataKey(api, cryptography, hexToBytes(pairing.dataKey));
      return { code, expiresAt };
    });
  }

  listDevices(): Promise<PairedDevice[]> {
    return this.pairings.runAuthorized(({ api }) => api.listDevices());
  }

  removeDevice(id: string): Promise<void> {
    return this.pairings.runAuthorized(({ api }) => api.removeDevice(id));
  }

  /** Rejects while sync is on. `null` restores the default server. */
  async setServerUrl(url: string | null): Promise<void> {
    await this.pairings.setServerUrl(url);
    this.publishStatus();
  }

  private schedulePush(delayMs: number): void {
    this.publishStatus();
    if (this.state.getState().pendingCount > 0) {
      this.cycleScheduler.requestRun(delayMs);
    }
  }

  private handleLifecycleChange(): void {
    if (!this.dependencies.lifecycle.isForeground()) {
      this.schedulePush(0);
      this.pairings.replicator?.saveLastSyncedAt().catch(() => undefined);
    }
  }

  private async runCycle(): Promise<void> {
    let { replicator } = this.pairings;
    try {
      replicator = await this.pairings.loadReplicator();
      if (!replicator) {
        return;
      }
      // An idle poll or an automatic retry keeps the current phase until it has a result.
      if (this.activity === SYNCED && replicator.uploader.countPending() > 0) {
        this.publishStatus(SYNCING);
      }
      await this.pairings.runAuthorized((current) => current.runCycle());
      replicator.api.assertOpen();
      this.publishStatus(SYNCED);
    } catch (error) {
      // The failure of a pairing that has ended needs neither a status nor a retry.
      if (replicator === this.pairings.replicator) {
        this.publishStatus({ phase: 'failed', fault: getSyncFault(error) });
        throw error;
      }
    }
  }

  private computeStatus(): SyncStatus {
    const { replicator, isUnauthorized } = this.pairings;
    const progress = this.pairings.getProgress();
    const rejected = replicator?.uploader.listRejected() ?? [];
    const queuedCount = progress ? this.repository.records.getQueuedRecords().size : 0;
    return {
      ...(progress
        ? this.activity
        : { phase: 'off', fault: isUnauthorized ? 'unauthorized' : null }),
      lastSyncedAt: progress?.lastSyncedAt ?? null,
      pendingCount: queuedCount - rejected.length,
      rejected,
      unreadableCount: progress?.unreadableIds.length ?? 0,
      serverUrl: this.pairings.getServerUrl(),
    };
  }

  private publishStatus(activity = this.activity): void {
    this.activity = activity;
    const status = this.computeStatus();
    if (JSON.stringify(status) !== JSON.stringify(this.state.getState())) {
      this.state.setState(status);
    }
  }
}
