import { bytesToHex } from '@noble/hashes/utils';

import { TaskQueue } from '../async';
import type { SyncAdapters } from '../device';
import type { Repository } from '../repository';
import { type DocumentDependencies, DocumentStore } from '../storage';
import { ApiClient } from './api-client';
import { CredentialStore } from './credential-store';
import {
  beginAttempt,
  completeAttempt,
  type Pairing,
  type PairingAttempt,
  revokeAttempt,
  revokePairing,
} from './credentials';
import { KEY_BYTE_COUNT } from './encryption';
import { hasHttpStatus, SyncError } from './fault';
import { claimDataKey } from './key-exchange';
import { Replicator } from './replicator';
import { requireServerUrl } from './server-url';
import { getProgress, SYNC_DOCUMENT, type SyncDocument, type SyncProgress } from './sync-document';

interface PairingDependencies extends DocumentDependencies {
  adapters: SyncAdapters;
  onPairingChange(): void;
}

/**
 * Tracks which store the device belongs to. The secret store is the source of truth. The sync
 * document mirrors it, so that start-up can show a status without reading a secret.
 */
export class PairingManager {
  /** `null` while sync is off, and until the credentials have loaded. */
  replicator: Replicator | null = null;
  isUnauthorized = false;
  private readonly document: DocumentStore<SyncDocument>;
  private readonly credentials: CredentialStore;
  private readonly queue = new TaskQueue();
  private hasLoadedCredentials = false;

  constructor(
    private readonly repository: Repository,
    private readonly dependencies: PairingDependencies,
  ) {
    this.document = new DocumentStore(SYNC_DOCUMENT, dependencies);
    this.credentials = new CredentialStore(dependencies.adapters);
  }

  async loadDocument(): Promise<void> {
    await this.document.load();
    this.isUnauthorized = this.document.getValue().isUnauthorized;
  }

  loadReplicator(): Promise<Replicator | null> {
    return this.enqueueCommand(() => Promise.resolve(this.replicator));
  }

  /** Returns `null` while sync is off. */
  getProgress(): SyncProgress | null {
    return this.hasLoadedCredentials
      ? (this.replicator?.getProgress() ?? null)
      : this.document.getValue().progress;
  }

  getServerUrl(): string | null {
    return (
      this.getProgress()?.serverUrl ??
      this.document.getValue().customServerUrl ??
      this.dependencies.adapters.defaultServerUrl
    );
  }

  setServerUrl(url: string | null): Promise<void> {
    return this.enqueueCommand(async () => {
      if (this.replicator) {
        throw new Error('Cannot change the server URL while sync is on');
      }
      const { allowsPlainHttp } = this.dependencies.adapters;
      const customServerUrl = url === null ? null : requireServerUrl(url, allowsPlainHttp);
      await this.document.update((current) => ({ ...current, customServerUrl }));
    });
  }

  createStore(): Promise<void> {
    return this.enqueueCommand(async () => {
      if (!this.replicator) {
        await this.pairDevice('register', async (api) => {
          await api.registerStore();
          return this.dependencies.adapters.cryptography.getRandomBytes(KEY_BYTE_COUNT);
        });
      }
    });
  }

  joinStore(code: string): Promise<void> {
    const { cryptography } = this.dependencies.adapters;
    return this.enqueueCommand(() =>
      this.pairDevice('claim', (api) => claimDataKey(api, cryptography, code)),
    );
  }

  leaveStore(deleteStore: boolean): Promise<void> {
    return this.enqueueCommand(async () => {
      await this.credentials.update((current, freshToken) =>
        revokePairing(revokeAttempt(current, freshToken), deleteStore),
      );
      await this.applyPairing(null);
    });
  }

  /** Runs `action` with the current pairing. A 401 ends that pairing and is rethrown. */
  async runAuthorized<Result>(
    action: (replicator: Replicator) => Promise<Result>,
  ): Promise<Result> {
    const replicator = await this.loadReplicator();
    if (!replicator) {
      throw new SyncError('unauthorized', 'The device is not paired');
    }
    try {
      return await action(replicator);
    } catch (error) {
      if (hasHttpStatus(error, 401)) {
        await this.enqueueCommand(() => this.discardPairing(replicator.pairing.id));
      }
      throw error;
    }
  }

  private enqueueCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueue(async () => {
      if (!this.hasLoadedCredentials) {
        const { pairing } = await this.credentials.load();
        // A phone that was restored from a backup can have the document without the secret.
        const { isUnauthorized, progress } = this.document.getValue();
        await this.applyPairing(pairing, !pairing && (isUnauthorized || progress !== null));
      }
      return command();
    });
  }

  private async pairDevice(
    method: PairingAttempt['method'],
    obtainDataKey: (api: ApiClient) => Promise<Uint8Array>,
  ): Promise<void> {
    const { adapters, random } = this.dependencies;
    const serverUrl = requireServerUrl(this.getServerUrl(), adapters.allowsPlainHttp);
    const { nextToken: token } = await this.credentials.update((current, freshToken) =>
      beginAttempt(current, { serverUrl, method }, freshToken),
    );
    const api = new ApiClient({ serverUrl, token }, adapters, this.repository.clock);
    const dataKey = bytesToHex(await obtainDataKey(api));
    const pairing = { id: random.createUuid(), serverUrl, token, dataKey };
    await this.credentials.update((current, freshToken) =>
      completeAttempt(current, pairing, freshToken),
    );
    await this.applyPairing(pairing);
  }

  private async discardPairing(id: string): Promise<void> {
    if (this.replicator?.pairing.id === id) {
      await this.credentials.update((current) =>
        current.pairing?.id === id ? { ...current, pairing: null } : current,
      );
      await this.applyPairing(null, true);
    }
  }

  private async applyPairing(pairing: Pairing | null, isUnauthorized = false): Promise<void> {
    const { repository, document, dependencies } = this;
    this.replicator?.api.close();
    this.replicator =
      pairing && new Replicator(pairing, repository, document, dependencies.adapters);
    this.isUnauthorized = isUnauthorized;
    this.hasLoadedCredentials = true;
    dependencies.onPairingChange();
    // A failed write is harmless, because `getProgress` ignores the progress of another pairing.
    await document
      .update((current) =>
        current.progress?.pairingId === pairing?.id && current.isUnauthorized === isUnauthorized
          ? current
          : { ...current, isUnauthorized, progress: pairing && getProgress(current, pairing) },
      )
      .catch(() => undefined);
  }
}
