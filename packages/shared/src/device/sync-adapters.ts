export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  /** The raw `Retry-After` header. */
  retryAfter: string | null;
  body: string;
}

export interface Network {
  /** Rejects on a timeout or a connection failure. Never follows a redirect. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  isOnline(): boolean;
  /** Calls `onChange` when `isOnline()` may have changed. Returns an unsubscribe function. */
  subscribe(onChange: () => void): () => void;
}

/** One small value in the platform's secure storage. Both calls can reject. */
export interface SecretStore {
  readSecret(): Promise<string | null>;
  writeSecret(value: string): Promise<void>;
}

/** AES-256-GCM. A sealed message is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encrypt(plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if the message or its associated data was altered. */
  decrypt(sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  getRandomBytes(byteCount: number): Uint8Array;
  createCipher(key: Uint8Array): Promise<Cipher>;
}

export interface SyncAdapters {
  network: Network;
  secrets: SecretStore;
  cryptography: Cryptography;
  platform: 'ios' | 'android' | 'web' | 'other';
  /** `null` if this build has no server configured. */
  defaultServerUrl: string | null;
  /** Development builds may use plain HTTP beyond the loopback interface. */
  allowsPlainHttp: boolean;
}
