import type { KeyValueStorage } from '../../src/device';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  /** Every successful `setMany` argument, in order. */
  readonly writes: Record<string, string>[] = [];
  /** How many more writes succeed. At 0 the disk is full. */
  remainingWriteCount = Infinity;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`I/O error reading key "${key}"`);
    }
    return this.values.get(key) ?? null;
  }

  async setMany(entries: Record<string, string>) {
    this.consumeWrite();
    this.writes.push(entries);
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    this.consumeWrite();
    keys.forEach((key) => this.values.delete(key));
  }

  private consumeWrite() {
    if (this.remainingWriteCount <= 0) {
      throw new Error('Disk full');
    }
    this.remainingWriteCount -= 1;
  }
}
