import { gcm } from '@noble/ciphers/aes';
import { concatBytes } from '@noble/hashes/utils';

import type {
  Cryptography,
  HttpRequest,
  Network,
  SecretStore,
  SyncAdapters,
} from '../../src/device';
import { SeededRandom } from './seeded-random';

export const FAKE_SERVER_URL = 'https://sync.upbow.test';

export const NONCE_BYTE_COUNT = 12;

type Server = Pick<Network, 'sendRequest'>;

class FakeNetwork implements Network {
  private isConnected = true;
  private readonly listeners = new Set<() => void>();

  /** Replace `server` to intercept this device's requests. */
  constructor(public server: Server) {}

  async sendRequest(request: HttpRequest) {
    if (!this.isConnected) {
      throw new Error('Network request failed');
    }
    return this.server.sendRequest(request);
  }

  isOnline() {
    return this.isConnected;
  }

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener());
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}

class MemorySecretStore implements SecretStore {
  value: string | null = null;
  isReadable = true;
  isWritable = true;

  async readSecret() {
    if (!this.isReadable) {
      throw new Error('Secret store read failed');
    }
    return this.value;
  }

  async writeSecret(value: string) {
    if (!this.isWritable) {
      throw new Error('Secret store write failed');
    }
    this.value = value;
  }
}

/** Real AES-256-GCM, with predictable random bytes. */
function createSeededCryptography(seed: number): Cryptography {
  const random = new SeededRandom(seed);
  const getRandomBytes = (byteCount: number) =>
    new Uint8Array(byteCount).map(() => random.createInteger(0, 255));
  return {
    getRandomBytes,
    createCipher: async (key) => ({
      async encrypt(plaintext, associatedData) {
        const nonce = getRandomBytes(NONCE_BYTE_COUNT);
        return concatBytes(nonce, gcm(key, nonce, associatedData).encrypt(plaintext));
      },
      async decrypt(sealed, associatedData) {
        const nonce = sealed.slice(0, NONCE_BYTE_COUNT);
        return gcm(key, nonce, associatedData).decrypt(sealed.slice(NONCE_BYTE_COUNT));
      },
    }),
  };
}

export interface FakeSyncAdapters extends SyncAdapters {
  network: FakeNetwork;
  secrets: MemorySecretStore;
}

let nextSeed = 1;

/** By default each call has its own `seed`, so that two devices never create the same token. */
export function createFakeSyncAdapters(server: Server, seed = nextSeed++): FakeSyncAdapters {
  return {
    network: new FakeNetwork(server),
    secrets: new MemorySecretStore(),
    cryptography: createSeededCryptography(seed),
    platform: 'ios',
    defaultServerUrl: FAKE_SERVER_URL,
    allowsPlainHttp: false,
  };
}
