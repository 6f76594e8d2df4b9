import { bytesToHex } from '@noble/hashes/utils';
import * as z from 'zod';

import { TaskQueue } from '../async';
import type { SecretStore, SyncAdapters } from '../device';
import { type Credentials, credentialsSchema } from './credentials';
import { KEY_BYTE_COUNT } from './encryption';
import { SyncError } from './fault';

const CREDENTIALS_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(CREDENTIALS_FORMAT_VERSION),
  data: credentialsSchema,
});

/** A replaced service can still have a request in flight, so instances share one queue. */
const queuesBySecretStore = new WeakMap<SecretStore, TaskQueue>();

/** Keeps `Credentials` in the secret store. A value that cannot be read is never overwritten. */
export class CredentialStore {
  private readonly queue: TaskQueue;

  constructor(private readonly adapters: SyncAdapters) {
    this.queue = queuesBySecretStore.get(adapters.secrets) ?? new TaskQueue();
    queuesBySecretStore.set(adapters.secrets, this.queue);
  }

  /** Creates the credentials at first launch. */
  load(): Promise<Credentials> {
    return this.update((current) => current);
  }

  /** Reads, changes and writes the value. Returning `current` skips the write. */
  update(getNext: (current: Credentials, freshToken: string) => Credentials): Promise<Credentials> {
    const { secrets } = this.adapters;
    return this.queue.enqueue(async () => {
      try {
        const text = await secrets.readSecret();
        const stored = text === null ? null : envelopeSchema.parse(JSON.parse(text)).data;
        const data = getNext(stored ?? this.createCredentials(), this.createToken());
        if (data !== stored) {
          await secrets.writeSecret(JSON.stringify({ version: CREDENTIALS_FORMAT_VERSION, data }));
        }
        return data;
      } catch (cause) {
        throw new SyncError('secretStore', 'Cannot read or write the sync credentials', { cause });
      }
    });
  }

  private createCredentials(): Credentials {
    return { nextToken: this.createToken(), attempt: null, pairing: null, revocations: [] };
  }

  private createToken(): string {
    return bytesToHex(this.adapters.cryptography.getRandomBytes(KEY_BYTE_COUNT));
  }
}
