import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { TaskQueue } from '../async';
import type { KeyValueStorage, RandomSource } from '../device';
import { encodeValue, type ReadFault, type ReadFaultListener, readValue } from './stored-value';

export interface DocumentDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface DocumentDependencies {
  storage: KeyValueStorage;
  random: RandomSource;
  onReadFault: ReadFaultListener;
}

/** One device-only value under one key. Its state changes only after a write has succeeded. */
export class DocumentStore<Value> {
  readonly state: StoreApi<{ value: Value }>;
  private readonly writeQueue = new TaskQueue();
  private readFault: ReadFault | null = null;

  constructor(
    private readonly definition: DocumentDefinition<Value>,
    private readonly dependencies: DocumentDependencies,
  ) {
    this.state = createStore(() => ({ value: definition.defaultValue }));
  }

  getValue(): Value {
    return this.state.getState().value;
  }

  async load(): Promise<void> {
    const { key, schema, defaultValue } = this.definition;
    const result = await readValue(this.dependencies.storage, key, schema);
    if (result.fault) {
      this.readFault = result.fault;
      this.dependencies.onReadFault(result.fault);
    } else {
      this.state.setState({ value: result.data ?? defaultValue });
    }
  }

  /** `getNextValue` receives the result of all earlier updates. Returning it skips the write. */
  update(getNextValue: (current: Value) => Value): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const value = getNextValue(this.getValue());
      if (value === this.getValue()) {
        return;
      }
      if (this.readFault === 'newer-format') {
        throw new Error(
          `Cannot overwrite key "${this.definition.key}": it has a newer format version`,
        );
      }
      await this.dependencies.storage.setMany({
        ...(this.readFault && (await this.createQuarantineEntry())),
        [this.definition.key]: encodeValue(value),
      });
      this.readFault = null;
      this.state.setState({ value });
    });
  }

  /** Copies a value that failed to load. Rejects, and so blocks the write, if it is unreadable. */
  private async createQuarantineEntry(): Promise<Record<string, string>> {
    const { storage, random } = this.dependencies;
    const { key } = this.definition;
    const text = await storage.getItem(key);
    return text === null ? {} : { [`quarantine/${key}/${random.createUuid()}`]: text };
  }
}
